import type { PhotoUploads } from '../../hooks/media/usePhotoUploads';
import { i18n } from '../../locales/i18n';
import type { MenuAction } from '../../types/ui';
import { getErrorMessage, getIssueMessage } from '../messages';

export function getPhotoSourceActions({ addPhotos }: PhotoUploads): MenuAction[] {
  return [
    {
      icon: 'images-outline',
      label: i18n.t('media.fromLibrary'),
      onPress: () => addPhotos('library'),
    },
    {
      icon: 'camera-outline',
      label: i18n.t('media.takePhoto'),
      onPress: () => addPhotos('camera'),
    },
  ];
}

export function getPhotoErrorMessage({ photos, states, validationMessage }: PhotoUploads) {
  const uploadError = photos.map(({ id }) => states[id]?.error).find(Boolean);
  if (uploadError) return getErrorMessage(uploadError);
  // An upload in progress fails validation, but is nothing that the user has to correct.
  return photos.some(({ url }) => url === null) ? undefined : getIssueMessage(validationMessage);
}
