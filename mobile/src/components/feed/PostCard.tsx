import { buildReportTarget, type Post } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/feed/PostCard.styles';
import { navigateBack } from '../../utils/navigation';
import { BoardLabel } from '../hub/BoardLabel';
import { Gallery } from '../media/Gallery';
import { HiddenNotice } from '../moderation/HiddenNotice';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';
import { PostActions } from './PostActions';
import { PostHeader } from './PostHeader';

export const VIBE_CARD_HEIGHT = 420;
export const TEXT_POST_CARD_HEIGHT = 190;

const MAX_PREVIEW_LINE_COUNT = 5;

type Props = Readonly<{
  post: Post;
  /** Set on the post's own screen, where the card shows everything and links nowhere. */
  detail?: { onCommentPress: () => void };
}>;

export function PostCard({ post, detail }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleOpen = () => router.push(`/posts/${post.id}`);
  const body = (
    <>
      {post.kind === 'hub' && <BoardLabel post={post} />}
      <AppText selectable={!!detail} numberOfLines={detail ? undefined : MAX_PREVIEW_LINE_COUNT}>
        {post.text}
      </AppText>
    </>
  );
  return (
    <Card>
      <View style={styles.header}>
        <PostHeader post={post} onDeleted={detail && navigateBack} />
      </View>
      {post.text !== '' &&
        (detail ? (
          <View style={styles.body}>{body}</View>
        ) : (
          <Touchable role="link" onPress={handleOpen} style={styles.body}>
            {body}
          </Touchable>
        ))}
      {post.photos.length > 0 && (
        // The key resets the page when the list recycles this card for another post.
        <Gallery key={post.id} photos={post.photos} usesThumbnailsOnly={!detail} />
      )}
      {post.status === 'visible' ? (
        <PostActions post={post} onCommentPress={detail?.onCommentPress ?? handleOpen} />
      ) : (
        <Column padding={12}>
          <HiddenNotice
            target={buildReportTarget('post', post.id, post.authorId)}
            title={t('feed.hidden')}
          />
        </Column>
      )}
    </Card>
  );
}

export function renderPostCard(post: Post) {
  return <PostCard post={post} />;
}
