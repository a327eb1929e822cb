import { useTranslation } from 'react-i18next';
import { PostThread } from '../../components/feed/PostThread';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { usePost } from '../../hooks/feed/usePosts';
import { useRouteId } from '../../hooks/useRouteId';

export function PostDetailScreen() {
  const { t } = useTranslation();
  const query = usePost(useRouteId());
  if (!query.data)
    return <RecordFallback query={query} title={t('feed.post')} goneTitle={t('feed.gone')} />;
  return <PostThread key={query.data.id} post={query.data} />;
}
