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
  const [scrollIndex, setScrollIndex] = useState(0);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const total = photos.length;
  // An edit can remove the photo on screen.
  const pageIndex = Math.min(scrollIndex, total - 1);

  function renderPage(url: string, index: number) {
    return (
      <Touchable
        key={url}
        aria-label={t('media.photoPosition', { position: index + 1, total })}
        onPress={() => setViewerIndex(index)}
        style={total > 1 ? { width, height: width / aspectRatio } : FILL}
      >
        {Math.abs(index - pageIndex) <= 1 && <MediaImage url={url} style={FILL} />}
        {!usesThumbnailsOnly && index === pageIndex && (
          <MediaImage url={url} isFullSize style={[FILL, { backgroundColor: 'transparent' }]} />
        )}
      </Touchable>
    );
  }

  return (
    <View style={[styles.gallery, { aspectRatio }]}>
      {total > 1 ? (
        <>
          <ScrollView
            horizontal
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            scrollEventThrottle={50}
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
            onScroll={({ nativeEvent }) =>
              setScrollIndex(Math.round(nativeEvent.contentOffset.x / width))
            }
          >
            {width > 0 && photos.map(renderPage)}
          </ScrollView>
          <View style={[styles.counter, { bottom: 12 + bottomInset }]}>
            <Tag variant="overlay" label={`${pageIndex + 1} / ${total}`} />
          </View>
        </>
      ) : (
        photos.map(renderPage)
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
