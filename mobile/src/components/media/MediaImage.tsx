import { getThumbnailPath } from '@cortile/domain';
import { Image, type ImageProps } from 'expo-image';
import { useMediaUri } from '../../hooks/media/useMediaUri';
import { useStyles } from '../../styles/media/MediaImage.styles';

type Props = Readonly<
  Pick<ImageProps, 'style' | 'contentFit'> & {
    url: string;
    /** Empty for a photo that the text beside it already describes. */
    alt?: string;
    isFullSize?: boolean;
  }
>;

/** Shows a record's photo: its thumbnail, unless `isFullSize`. */
export function MediaImage({ url, alt = '', isFullSize, style, contentFit }: Props) {
  const styles = useStyles();
  const path = isFullSize ? url : getThumbnailPath(url);
  const uri = useMediaUri(path);
  return (
    <Image
      // A signed address changes with each signature, so the cache is keyed by the record's URL.
      source={uri ? { uri, cacheKey: path } : null}
      recyclingKey={path}
      accessibilityLabel={alt}
      contentFit={contentFit}
      style={[contentFit !== 'contain' && styles.image, style]}
    />
  );
}
