import type { DraftPhoto, MediaAudience } from '@cortile/domain';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { getDependencies } from '../../services/dependencies';
import type { MediaSource } from '../../services/media/mediaPicker';
import { deleteLocalPhoto, importPhoto, uploadPhoto } from '../../services/media/photoService';
import type { SourceImage } from '../../services/media/photoService';
import { showErrorToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { useIsOnline } from '../useIsOnline';
import { pickPhotos } from './pickPhotos';

type PhotoValues = { photos: DraftPhoto[] };

/** `error` is set once the upload has failed. */
export type UploadState = { progress: number; error?: unknown };

const PUBLIC_AUDIENCE: MediaAudience = { scope: 'public' };

function discardPhoto(photo: DraftPhoto): void {
  if (photo.source !== 'local') return;
  // A failure loses nothing: the daily cleanup removes any upload that no record uses.
  void Promise.allSettled([
    deleteLocalPhoto(photo.id),
    ...(photo.url ? [getDependencies().mediaStore.remove(photo.url)] : []),
  ]);
}

/** Manages a form's `photos` field. Each photo starts uploading as soon as it is picked. */
export function usePhotoUploads<Values extends PhotoValues, Output>(
  parentForm: UseFormReturn<Values, unknown, Output>,
  maxCount: number,
  audience = PUBLIC_AUDIENCE,
) {
  // Field paths do not resolve on a generic form type; only `photos` is accessed.
  const form = parentForm as unknown as UseFormReturn<PhotoValues>;
  const userId = useUserId();
  const isOnline = useIsOnline();
  const { field, fieldState } = useController({ control: form.control, name: 'photos' });
  const [states, setStates] = useState<Record<string, UploadState>>({});
  const [isImporting, setIsImporting] = useState(false);
  const pendingTasks = useRef(new Set<Promise<void>>());

  const getPhotos = () => form.getValues('photos');
  const getLocalPhotos = () => getPhotos().filter((photo) => photo.source === 'local');

  function trackTask(task: Promise<void>) {
    pendingTasks.current.add(task);
    void task.finally(() => pendingTasks.current.delete(task));
  }

  function setPhotoUrl(id: string, url: string | null) {
    const updated: DraftPhoto = { source: 'local', id, url };
    if (!getPhotos().some((photo) => photo.id === id)) discardPhoto(updated);
    else field.onChange(getPhotos().map((photo) => (photo.id === id ? updated : photo)));
  }

  function startUpload(id: string) {
    const setState = (state: UploadState) => setStates((all) => ({ ...all, [id]: state }));
    setState({ progress: 0 });
    trackTask(
      uploadPhoto(id, userId, audience, (progress) =>
        setStates((all) => ({ ...all, [id]: { ...all[id], progress } })),
      ).then(
        (url) => setPhotoUrl(id, url),
        (error: unknown) => setState({ progress: 0, error }),
      ),
    );
  }

  function removePhoto(id: string) {
    getPhotos()
      .filter((photo) => photo.id === id)
      .forEach(discardPhoto);
    field.onChange(getPhotos().filter((photo) => photo.id !== id));
  }

  // One image at a time: a decoded photo takes about 50 MB.
  async function importImages(images: SourceImage[]) {
    setIsImporting(true);
    for (const image of images) {
      const id = await importPhoto(image).catch(showErrorToast);
      if (!id) continue;
      if (maxCount === 1) getPhotos().forEach((photo) => removePhoto(photo.id));
      field.onChange([...getPhotos(), { source: 'local', id, url: null }]);
      startUpload(id);
    }
    setIsImporting(false);
  }

  const retryFailedUploads = useEffectEvent(() => {
    for (const { id } of getPhotos()) if (states[id]?.error) startUpload(id);
  });
  useEffect(() => {
    if (isOnline) retryFailedUploads();
  }, [isOnline]);

  return {
    photos: field.value,
    validationMessage: fieldState.error?.message,
    states,
    maxCount,
    isImporting,
    removePhoto,
    retryUpload: startUpload,
    /** With a `maxCount` of 1, the new photo replaces the old one. */
    addPhotos: async (source: MediaSource) => {
      trackTask(importImages(await pickPhotos(source, Math.max(1, maxCount - getPhotos().length))));
    },
    movePhoto: (fromIndex: number, toIndex: number) => {
      const photos = [...getPhotos()];
      photos.splice(toIndex, 0, ...photos.splice(fromIndex, 1));
      field.onChange(photos);
    },
    /** For a restored draft, whose earlier uploads may have been cleaned up since. */
    restartUploads: () => {
      for (const { id } of getLocalPhotos()) {
        setPhotoUrl(id, null);
        startUpload(id);
      }
    },
    waitForUploads: async () => {
      while (pendingTasks.current.size > 0) await Promise.all(pendingTasks.current);
    },
    deleteLocalCopies: () => Promise.all(getLocalPhotos().map(({ id }) => deleteLocalPhoto(id))),
    discardPhotos: () => getPhotos().forEach(({ id }) => removePhoto(id)),
  };
}

export type PhotoUploads = ReturnType<typeof usePhotoUploads>;
