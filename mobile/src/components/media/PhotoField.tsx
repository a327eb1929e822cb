import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import type { PhotoUploads } from '../../hooks/media/usePhotoUploads';
import { useStyles } from '../../styles/media/PhotoField.styles';
import { useTheme } from '../../styles/theme';
import { getPhotoErrorMessage, getPhotoSourceActions } from '../../utils/media/photoFieldText';
import { AppText } from '../ui/AppText';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoTile } from './PhotoTile';

export function PhotoField({
  uploads,
  label,
}: Readonly<{ uploads: PhotoUploads; label?: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { photos, maxCount, isImporting } = uploads;
  const canAddPhotos = !isImporting && photos.length < maxCount;
  return (
    <Field
      label={label ?? t('media.photos')}
      counter={`${photos.length}/${maxCount}`}
      hint={photos.length > 0 ? t('media.photosHint', { count: photos.length }) : undefined}
      error={getPhotoErrorMessage(uploads)}
    >
      <Row gap={8} wrap>
        {photos.map((photo, index) => (
          <PhotoTile key={photo.id} photo={photo} index={index} uploads={uploads} />
        ))}
        {isImporting && (
          <View style={[styles.tile, styles.addTile]}>
            <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
          </View>
        )}
        {canAddPhotos &&
          getPhotoSourceActions(uploads).map((action) => (
            <Touchable
              key={action.icon}
              onPress={action.onPress}
              style={[styles.tile, styles.addTile]}
            >
              <Icon name={action.icon} size={26} color="accentText" />
              <AppText variant="captionBold" color="accentText" align="center">
                {action.label}
              </AppText>
            </Touchable>
          ))}
      </Row>
    </Field>
  );
}
