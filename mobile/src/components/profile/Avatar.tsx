import type { Profile } from '@cortile/domain';
import { View } from 'react-native';
import { useStyles } from '../../styles/profile/Avatar.styles';
import { MediaImage } from '../media/MediaImage';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

type Props = Readonly<{
  profile: Pick<Profile, 'displayName' | 'avatarUrl'> | null | undefined;
  size?: number;
}>;

function getInitials(displayName: string): string {
  const words = displayName.split(/\s+/).map((word) => Array.from(word));
  const letters = words.length > 1 ? words.map(([letter]) => letter) : words.flat();
  return letters.slice(0, 2).join('').toUpperCase();
}

export function Avatar({ profile, size = 44 }: Props) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  if (profile?.avatarUrl) return <MediaImage url={profile.avatarUrl} style={shape} />;
  return (
    <View aria-hidden style={[styles.initials, shape]}>
      {profile?.displayName ? (
        <AppText
          variant="bodyBold"
          color="brand"
          allowFontScaling={false}
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {getInitials(profile.displayName)}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="brand" />
      )}
    </View>
  );
}
