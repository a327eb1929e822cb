import type { DraftPhoto } from '@cortile/domain';
import { Image, type ImageProps } from 'expo-image';
import { useLocalThumbnailUri } from '../../hooks/media/useMediaUri';
import { MediaImage } from './MediaImage';

type Props = Readonly<{ photo: DraftPhoto; style: ImageProps['style'] }>;

function LocalPhotoImage({ photo, style }: Props) {
  return <Image source={useLocalThumbnailUri(photo.id)} accessibilityLabel="" style={style} />;
}

export function DraftPhotoImage({ photo, style }: Props) {
  return photo.source === 'saved' ? (
    <MediaImage url={photo.url} style={style} />
  ) : (
    <LocalPhotoImage photo={photo} style={style} />
  );
}
