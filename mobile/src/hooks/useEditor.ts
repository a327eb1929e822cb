import type { DraftPhoto, MediaAudience } from '@cortile/domain';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { deleteDraft, loadDraft, saveDraft } from '../storage/draftStorage';
import { confirmDiscard } from '../utils/confirmDiscard';
import { applyChangedFields, getChangedFields } from '../utils/draftChanges';
import { navigateBack } from '../utils/navigation';
import { showErrorToast, showToast } from '../utils/toast';
import { useUserId } from './auth/useUserId';
import { usePhotoUploads } from './media/usePhotoUploads';
import { useSchemaForm } from './useSchemaForm';

/** Holds only the changed fields, so that it still applies after another write to the record. */
type Draft<Values> = { recordId: string; values: Partial<Values> };

type EditorOptions<Values, Content> = {
  /** Names the draft, for example `listing`. */
  kind: string;
  /** The record being edited, or null for a new one. */
  record: { id: string } | null;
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
  const { kind, record, schema } = options;
  const { t } = useTranslation();
  const userId = useUserId();
  const [initialValues] = useState(options.initialValues);
  // EditorLayout scrolls to the first error, which may be above the first invalid text input.
  const form = useSchemaForm(schema, initialValues, { shouldFocusError: false });
  const uploads = usePhotoUploads(form, options.maxPhotoCount, options.audience);
  const draftName = `${kind}/${record?.id ?? 'new'}`;
  // The id is fixed before the first save, so a repeated save cannot make a second record.
  const [session, setSession] = useState<{ recordId: string; isRestored: boolean }>();
  const isClosed = useRef(false);

  const restoreDraft = useEffectEvent((draft: Draft<Values> | null) => {
    if (draft) {
      form.reset(applyChangedFields(draft.values, initialValues), { keepDefaultValues: true });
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
        const draft: Draft<Values> = {
          recordId: session.recordId,
          values: getChangedFields(values, initialValues),
        };
        saveDraft(userId, draftName, draft).catch(showErrorToast);
      },
    });
  }, [form, userId, draftName, session, initialValues]);

  async function closeDraft() {
    isClosed.current = true;
    await deleteDraft(userId, draftName);
  }

  const save = useMutation({
    async mutationFn(recordId: string) {
      // An error in another field is reported without waiting for the uploads.
      const { issues = [] } = v.safeParse(schema, form.getValues());
      if (issues.every((issue) => v.getDotPath(issue) === 'photos')) await uploads.waitForUploads();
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
    submitCount: form.formState.submitCount,
    submitForm: () => session && save.mutate(session.recordId),
    discardDraft,
  };
}

export type EditorState = Omit<ReturnType<typeof useEditor>, 'form' | 'uploads'>;
