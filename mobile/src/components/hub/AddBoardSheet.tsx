import { BOARD_NAME_LENGTH, callables } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useAddBoard } from '../../hooks/hub/useBoards';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { getErrorMessage } from '../../utils/messages';
import { FormTextField } from '../ui/FormFields';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';

type Props = Readonly<{ initialName: string; onClose: () => void }>;

export function AddBoardSheet({ initialName, onClose }: Props) {
  const { t } = useTranslation();
  const form = useSchemaForm(callables.getOrCreateBoard.schema, { name: initialName });
  const { mutate, isPending, error } = useAddBoard(onClose);
  const handleSubmit = () => void form.handleSubmit(({ name }) => !isPending && mutate(name))();
  return (
    <Sheet title={t('hub.newBoard')} onClose={onClose}>
      <FormTextField
        form={form}
        name="name"
        label={t('hub.boardName')}
        hint={t('hub.boardNameHint')}
        lengthLimit={BOARD_NAME_LENGTH.max}
        onSubmitEditing={handleSubmit}
      />
      {error && <Notice icon="alert-circle" title={getErrorMessage(error)} />}
      <SubmitButton label={t('hub.addBoard')} isLoading={isPending} onPress={handleSubmit} />
    </Sheet>
  );
}
