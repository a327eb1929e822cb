import { getBoardName, POST_LIMITS, type Board } from '@cortile/domain';
import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BoardGuard } from '../../components/hub/BoardGuard';
import { PhotoField } from '../../components/media/PhotoField';
import { EditorLayout } from '../../components/ui/EditorLayout';
import { FormTextField } from '../../components/ui/FormFields';
import { SelectField } from '../../components/ui/SelectField';
import { usePostEditor } from '../../hooks/feed/usePostEditor';
import { useStudyBoards } from '../../hooks/hub/useBoards';
import { useLocale } from '../../hooks/usePreferences';

function BoardPostEditor({ initialBoard }: Readonly<{ initialBoard: Board }>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const [board, setBoard] = useState(initialBoard);
  const { data: boards = [] } = useStudyBoards(board.universityId);
  const { form, uploads, ...editor } = usePostEditor({ kind: 'hub', board });
  const selectableBoards = [board, ...boards.filter(({ id }) => id !== board.id)];
  return (
    <EditorLayout title={t('hub.newPost')} submitLabel={t('hub.publish')} editor={editor}>
      <SelectField
        label={t('hub.board')}
        hint={t('hub.audienceHint')}
        options={selectableBoards.map((option) => ({
          value: option.id,
          label: getBoardName(option, locale),
        }))}
        value={board.id}
        onChange={(boardId) => setBoard(boards.find(({ id }) => id === boardId) ?? board)}
      />
      <FormTextField
        form={form}
        name="text"
        label={t('hub.postText')}
        placeholder={t('hub.postPlaceholder')}
        lengthLimit={POST_LIMITS.hub.text.max}
        multiline
      />
      <PhotoField uploads={uploads} label={t('hub.optionalPhotos')} />
    </EditorLayout>
  );
}

export function NewBoardPostScreen() {
  return (
    <BoardGuard>
      {(board) =>
        board.isAnnouncements ? (
          <Redirect href={`/boards/${board.id}`} />
        ) : (
          <BoardPostEditor initialBoard={board} />
        )
      }
    </BoardGuard>
  );
}
