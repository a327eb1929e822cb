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
  return uploadError ? getErrorMessage(uploadError) : getIssueMessage(validationMessage);
}
