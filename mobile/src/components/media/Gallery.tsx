import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../styles/media/Gallery.styles';
import { FILL } from '../../styles/theme';
import { Tag } from '../ui/Tag';
import { Touchable } from '../ui/Touchable';
import { MediaImage } from './MediaImage';
import { PhotoViewer } from './PhotoViewer';

type Props = Readonly<{
  photos: readonly string[];
  aspectRatio?: number;
  /** The height that other content covers at the bottom edge. */
  bottomInset?: number;
  /** For a gallery in a list. The viewer still opens the full-size photo. */
  usesThumbnailsOnly?: boolean;
}>;

export function Gallery({
  photos,
  aspectRatio = 4 / 3,
  bottomInset = 0,
  usesThumbnailsOnly,
}: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const total = photos.length;
  return (
    <View
      style={[styles.gallery, { aspectRatio }]}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {photos.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('media.photoPosition', { position: index + 1, total })}
            onPress={() => setViewerIndex(index)}
            style={{ width, height: width / aspectRatio }}
          >
            <MediaImage url={url} style={FILL} />
            {!usesThumbnailsOnly && index === pageIndex && (
              <MediaImage url={url} isFullSize style={[FILL, { backgroundColor: 'transparent' }]} />
            )}
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View style={[styles.counter, { bottom: 12 + bottomInset }]}>
          <Tag variant="overlay" label={`${pageIndex + 1} / ${total}`} />
        </View>
      )}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}
