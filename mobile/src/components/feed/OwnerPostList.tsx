import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUserId } from '../../hooks/auth/useUserId';
import { useAuthorPosts } from '../../hooks/feed/usePosts';
import type { OwnerListProps } from '../../types/ui';
import { PagedList } from '../ui/PagedList';
import { renderPostCard, VIBE_CARD_HEIGHT } from './PostCard';

export function OwnerPostList({ ownerId, header }: OwnerListProps) {
  const { t } = useTranslation();
  const posts = useAuthorPosts(ownerId);
  const isSelf = ownerId === useUserId();
  return (
    <PagedList
      list={posts}
      renderRow={renderPostCard}
      rowHeight={VIBE_CARD_HEIGHT}
      gridColumnCount={1}
      header={header}
      emptyState={{
        icon: 'sparkles-outline',
        title: t('feed.noPosts'),
        message: t(isSelf ? 'feed.noOwnPostsMessage' : 'feed.noPostsMessage'),
        action: isSelf
          ? { label: t('feed.shareVibe'), onPress: () => router.push('/posts/new') }
          : undefined,
      }}
    />
  );
}
