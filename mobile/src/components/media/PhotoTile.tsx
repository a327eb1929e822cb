import type { DraftPhoto } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { PhotoUploads } from '../../hooks/media/usePhotoUploads';
import { useStyles } from '../../styles/media/PhotoField.styles';
import type { MenuAction } from '../../types/ui';
import { ActionSheet } from '../ui/ActionSheet';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { DraftPhotoImage } from './DraftPhotoImage';

type Props = Readonly<{ photo: DraftPhoto; index: number; uploads: PhotoUploads }>;

export function PhotoTile({ photo, index, uploads }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const total = uploads.photos.length;
  const label = t('media.photoPosition', { position: index + 1, total });
  const upload = photo.url === null ? uploads.states[photo.id] : undefined;

  const removeAction: MenuAction = {
    icon: 'trash-outline',
    label: t('media.removePhoto'),
    onPress: () => uploads.removePhoto(photo.id),
  };
  const moves = [
    { icon: 'star-outline', label: t('media.makeCover'), toIndex: 0 },
    { icon: 'arrow-back', label: t('media.moveEarlier'), toIndex: index - 1 },
    { icon: 'arrow-forward', label: t('media.moveLater'), toIndex: index + 1 },
  ] as const;
  const moveActions = moves
    .filter(({ toIndex }) => toIndex !== index && toIndex >= 0 && toIndex < total)
    .map(({ toIndex, ...action }) => ({
      ...action,
      onPress: () => uploads.movePhoto(index, toIndex),
    }));

  return (
    <View style={styles.tile}>
      <Touchable aria-label={label} onPress={() => setIsMenuOpen(true)} style={styles.image}>
        <DraftPhotoImage photo={photo} style={styles.image} />
        {index === 0 && total > 1 && (
          <View style={styles.coverTag}>
            <Tag variant="overlay" label={t('media.cover')} />
          </View>
        )}
      </Touchable>
      {upload && (
        <View style={styles.overlay}>
          {upload.error ? (
            <Row gap={2}>
              <IconButton
                icon="refresh"
                label={t('media.retryUpload')}
                onPress={() => uploads.retryUpload(photo.id)}
              />
              <IconButton {...removeAction} />
            </Row>
          ) : (
            <ProgressBar label={t('media.uploading')} fraction={upload.progress} />
          )}
        </View>
      )}
      {isMenuOpen && (
        <ActionSheet
          title={label}
          actions={[...moveActions, removeAction]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}
