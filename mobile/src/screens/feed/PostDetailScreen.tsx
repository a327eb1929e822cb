import type { Post } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { PostCard } from '../../components/feed/PostCard';
import { PostThread } from '../../components/feed/PostThread';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useIsInPostAudience, usePost } from '../../hooks/feed/usePosts';
import { useRouteId } from '../../hooks/useRouteId';

function PostDetail({ post }: Readonly<{ post: Post }>) {
  const { t } = useTranslation();
  const isInAudience = useIsInPostAudience(post);
  if (isInAudience) return <PostThread post={post} />;
  return (
    <Screen isScrollable header={<ScreenHeader title={t('feed.kinds.hub')} />}>
      <PostCard post={post} detail={{}} />
    </Screen>
  );
}

export function PostDetailScreen() {
  const { t } = useTranslation();
  const query = usePost(useRouteId());
  if (!query.data)
    return <RecordFallback query={query} title={t('feed.post')} goneTitle={t('feed.gone')} />;
  return <PostDetail key={query.data.id} post={query.data} />;
}
