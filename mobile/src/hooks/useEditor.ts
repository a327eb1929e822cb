import type { DraftPhoto, MediaAudience } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type * as v from 'valibot';
import { deleteDraft, loadDraft, saveDraft } from '../storage/draftStorage';
import { confirmDiscard } from '../utils/confirmDiscard';
import { navigateBack } from '../utils/navigation';
import { showErrorToast, showToast } from '../utils/toast';
import { useUserId } from './auth/useUserId';
import { usePhotoUploads } from './media/usePhotoUploads';
import { useSchemaForm } from './useSchemaForm';

type Draft<Values> = { recordId: string; recordVersion: number | null; values: Values };

type EditorOptions<Values, Content> = {
  /** Names the draft, for example `listing`. */
  kind: string;
  /** The record being edited, or null for a new one. A draft of another version is ignored. */
  record: { id: string; updatedAt: number } | null;
  schema: v.GenericSchema<Values, Content>;
  initialValues: Values;
  maxPhotoCount: number;
  audience?: MediaAudience;
  saveRecord: (recordId: string, content: Content) => Promise<unknown>;
  onSaved: (recordId: string) => void;
};

/** A form with photos, whose draft is stored on every change until it is saved or discarded. */
export function useEditor<Values extends { photos: DraftPhoto[] }, Content>(
  options: EditorOptions<Values, Content>,
) {
  const { kind, record, initialValues } = options;
  const { t } = useTranslation();
  const userId = useUserId();
  const form = useSchemaForm(options.schema, initialValues);
  const uploads = usePhotoUploads(form, options.maxPhotoCount, options.audience);
  const draftName = `${kind}/${record?.id ?? 'new'}`;
  const recordVersion = record?.updatedAt ?? null;
  // The id is fixed before the first save, so a repeated save cannot make a second record.
  const [session, setSession] = useState<{ recordId: string; isRestored: boolean }>();
  const isClosed = useRef(false);

  const restoreDraft = useEffectEvent((stored: Draft<Values> | null) => {
    const draft = stored?.recordVersion === recordVersion ? stored : null;
    if (draft) {
      form.reset({ ...initialValues, ...draft.values }, { keepDefaultValues: true });
      uploads.restartUploads();
    }
    setSession({ recordId: draft?.recordId ?? record?.id ?? randomUUID(), isRestored: !!draft });
  });
  useEffect(() => {
    loadDraft<Draft<Values>>(userId, draftName).then(
      (draft) => restoreDraft(draft),
      showErrorToast,
    );
  }, [userId, draftName]);

  useEffect(() => {
    if (!session) return undefined;
    return form.subscribe({
      formState: { values: true },
      callback({ values }) {
        if (isClosed.current) return;
        const draft: Draft<Values> = { recordId: session.recordId, recordVersion, values };
        saveDraft(userId, draftName, draft).catch(showErrorToast);
      },
    });
  }, [form, userId, draftName, session, recordVersion]);

  async function closeDraft() {
    isClosed.current = true;
    await deleteDraft(userId, draftName);
  }

  const save = useMutation({
    async mutationFn(recordId: string) {
      await uploads.waitForUploads();
      await form.handleSubmit(
        async (content) => {
          await options.saveRecord(recordId, content);
          await closeDraft();
          options.onSaved(recordId);
          await uploads.deleteLocalCopies();
        },
        () => showToast(t('editor.checkFields'), 'error'),
      )();
    },
  });

  async function discardDraft() {
    const isConfirmed = await confirmDiscard();
    if (!isConfirmed) return;
    await closeDraft();
    uploads.discardPhotos();
    navigateBack();
  }

  return {
    form,
    uploads,
    isReady: session !== undefined,
    isRestored: session?.isRestored ?? false,
    hasChanges: form.formState.isDirty || (session?.isRestored ?? false),
    isSaving: save.isPending,
    submitForm: () => session && save.mutate(session.recordId),
    discardDraft,
  };
}

export type EditorState = Omit<ReturnType<typeof useEditor>, 'form' | 'uploads'>;
