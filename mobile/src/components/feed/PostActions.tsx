import type { Post } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { usePostShareActions } from '../../hooks/feed/useContentMenus';
import { useLike } from '../../hooks/feed/useLike';
import { Column, Row } from '../ui/Flex';
import { MenuButton } from '../ui/MenuButton';
import { CountButton } from './CountButton';

type Props = Readonly<{ post: Post; onCommentPress: () => void }>;

export function PostActions({ post, onCommentPress }: Props) {
  const { t } = useTranslation();
  const { isLiked, likeCount, toggleLike } = useLike(post);
  const shareActions = usePostShareActions(post);
  return (
    <Row padding={4}>
      <CountButton
        icon={isLiked ? 'heart' : 'heart-outline'}
        color={isLiked ? 'accentText' : 'text'}
        count={likeCount}
        label={t(isLiked ? 'feed.unlike' : 'feed.like', { count: likeCount })}
        onPress={toggleLike}
      />
      <CountButton
        icon="chatbubble-outline"
        count={post.commentCount}
        label={t('feed.comment', { count: post.commentCount })}
        onPress={onCommentPress}
      />
      <Column grow />
      <MenuButton
        icon="share-outline"
        variant="plain"
        label={t('common.share')}
        actions={shareActions}
      />
    </Row>
  );
}
