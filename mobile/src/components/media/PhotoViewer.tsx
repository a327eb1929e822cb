import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStyles } from '../../styles/media/PhotoViewer.styles';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { Tag } from '../ui/Tag';
import { MediaImage } from './MediaImage';
import { ViewerModal } from './ViewerModal';

type Props = Readonly<{ photos: readonly string[]; initialIndex?: number; onClose: () => void }>;

/** Full screen, with pinch and double-tap zoom. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const [index, setIndex] = useState(initialIndex);
  const url = photos[index];
  const total = photos.length;
  const label = t('media.photoPosition', { position: index + 1, total });
  return (
    <ViewerModal label={label} onClose={onClose}>
      {url !== undefined && (
        <ReactNativeZoomableView
          key={url}
          minZoom={1}
          maxZoom={4}
          zoomStep={1}
          visualTouchFeedbackEnabled={false}
        >
          <MediaImage
            url={url}
            alt={label}
            isFullSize
            contentFit="contain"
            style={{ width, height }}
          />
        </ReactNativeZoomableView>
      )}
      {total > 1 && (
        <Row gap={16} style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label={t('media.previousPhoto')}
            onPress={() => setIndex((index + total - 1) % total)}
          />
          <Tag variant="overlay" label={`${index + 1} / ${total}`} />
          <IconButton
            icon="chevron-forward"
            label={t('media.nextPhoto')}
            onPress={() => setIndex((index + 1) % total)}
          />
        </Row>
      )}
    </ViewerModal>
  );
}
