import type { Post } from '@cortile/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStyles } from '../../styles/feed/FlashStrip.styles';
import { FILL } from '../../styles/theme';
import { formatTimeLeft } from '../../utils/feed/relativeTime';
import { MediaImage } from '../media/MediaImage';
import { Avatar } from '../profile/Avatar';
import { UserName } from '../profile/UserName';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ToneScope } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';

export function FlashTile({ flash, now }: Readonly<{ flash: Post; now: number }>) {
  const styles = useStyles();
  const author = useProfile(flash.authorId);
  const [photoUrl] = flash.photos;
  return (
    <Touchable
      role="link"
      onPress={() => router.push(`/posts/flashes/${flash.id}`)}
      style={styles.tile}
    >
      {!!photoUrl && (
        <>
          <MediaImage url={photoUrl} style={FILL} />
          <View style={styles.scrim} />
        </>
      )}
      <ToneScope tone="primary">
        <Row gap={6}>
          <Avatar profile={author} size={24} />
          <UserName profile={author} variant="label" />
        </Row>
        <Column grow>
          <AppText variant="label" numberOfLines={3}>
            {flash.text}
          </AppText>
        </Column>
        <Row gap={4}>
          <Icon name="flash" size={13} color="highlight" />
          <AppText variant="caption" numberOfLines={1}>
            {formatTimeLeft(flash.expiresAt ?? now, now)}
          </AppText>
        </Row>
      </ToneScope>
    </Touchable>
  );
}
