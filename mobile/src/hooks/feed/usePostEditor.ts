import { getPostMediaAudience, POST_FORM_SCHEMAS, POST_LIMITS } from '@cortile/domain';
import type { PostContent, PostFormValues } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { savePost } from '../../services/feed/postWrites';
import { showToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { refreshLists } from '../listCache';
import { useCloseScreen } from '../useCloseScreen';
import { useEditor } from '../useEditor';
import { POSTS_KEY } from './postCache';

const INITIAL_VALUES: PostFormValues = { text: '', photos: [] };

/** `kind` and `board` can change while the editor is open; the text and photos stay. */
export function usePostEditor({ kind, board }: Pick<PostContent, 'kind' | 'board'>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const queryClient = useQueryClient();
  const closeScreen = useCloseScreen();
  return useEditor({
    kind: board ? 'hubPost' : 'post',
    record: null,
    schema: POST_FORM_SCHEMAS[kind],
    initialValues: INITIAL_VALUES,
    maxPhotoCount: POST_LIMITS[kind].photos.max,
    audience: getPostMediaAudience(board),
    saveRecord: (postId, content) => savePost(postId, userId, { ...content, kind, board }),
    onSaved() {
      void refreshLists(queryClient, POSTS_KEY);
      showToast(t(`feed.published.${kind}`));
      closeScreen();
    },
  });
}
