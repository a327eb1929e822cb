import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoUploads } from '../../hooks/media/usePhotoUploads';
import { getPhotoErrorMessage, getPhotoSourceActions } from '../../utils/media/photoFieldText';
import { DraftPhotoImage } from '../media/DraftPhotoImage';
import { ActionSheet } from '../ui/ActionSheet';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { Avatar } from './Avatar';

const SIZE = 96;

export function AvatarField({ uploads }: Readonly<{ uploads: PhotoUploads }>) {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [photo] = uploads.photos;
  const errorMessage = getPhotoErrorMessage(uploads);
  const label = t(photo ? 'profile.changePhoto' : 'profile.addPhoto');
  const actions = getPhotoSourceActions(uploads).concat(
    photo
      ? {
          icon: 'trash-outline',
          label: t('media.removePhoto'),
          onPress: () => uploads.removePhoto(photo.id),
        }
      : [],
  );
  return (
    <Column align="center">
      {photo ? (
        <DraftPhotoImage
          photo={photo}
          style={{ width: SIZE, height: SIZE, borderRadius: SIZE / 2 }}
        />
      ) : (
        <Avatar profile={null} size={SIZE} />
      )}
      <Button
        variant="text"
        label={label}
        isLoading={uploads.isImporting || (photo?.url === null && !errorMessage)}
        onPress={() => setIsMenuOpen(true)}
      />
      {photo && !!errorMessage && (
        <>
          <AppText role="alert" variant="detail" color="error" align="center">
            {errorMessage}
          </AppText>
          <Button
            variant="text"
            icon="refresh"
            label={t('media.retryUpload')}
            onPress={() => uploads.retryUpload(photo.id)}
          />
        </>
      )}
      {isMenuOpen && (
        <ActionSheet title={label} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </Column>
  );
}
