import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorState } from '../../hooks/useEditor';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { SubmitButton } from './SubmitButton';

type Props = Readonly<{
  title: string;
  submitLabel?: string;
  editor: EditorState;
  children: ReactNode;
}>;

export function EditorLayout({ title, submitLabel, editor, children }: Props) {
  const { t } = useTranslation();
  const discardButton = editor.hasChanges && (
    <IconButton
      icon="trash-outline"
      label={t('editor.discardDraft')}
      disabled={editor.isSaving}
      onPress={editor.discardDraft}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={title} actions={discardButton} />}
      footer={
        <SubmitButton
          label={submitLabel ?? t('common.save')}
          isLoading={editor.isSaving}
          onPress={editor.submitForm}
        />
      }
    >
      <FormScrollView submitCount={editor.submitCount}>
        {editor.isRestored && (
          <Notice
            variant="neutral"
            icon="document-text-outline"
            title={t('editor.draftRestored')}
          />
        )}
        {editor.isReady && children}
      </FormScrollView>
    </Screen>
  );
}
