import { LockedHub } from '../../components/hub/LockedHub';
import { useHubUniversityId } from '../../hooks/hub/useHub';
import { PostDetailScreen } from '../feed/PostDetailScreen';

/** The rules refuse a locked post as they do a deleted one, so only the route tells them apart. */
export function HubPostScreen() {
  return useHubUniversityId() === null ? <LockedHub /> : <PostDetailScreen />;
}
