import { Image } from 'expo-image';
import { useCachedThumbnailUri } from '../../hooks/chat/useCachedThumbnailUri';
import { useStyles } from '../../styles/chat/MessageBody.styles';

/** Shows a photo that this phone has displayed before, without the network that signing needs. */
export function CachedThumbnail({ url }: Readonly<{ url: string }>) {
  const styles = useStyles();
  const uri = useCachedThumbnailUri(url);
  if (!uri) return null;
  return <Image source={{ uri }} cachePolicy="memory" style={styles.photo} />;
}
