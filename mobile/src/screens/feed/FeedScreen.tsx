import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlashStrip } from '../../components/feed/FlashStrip';
import { renderPostCard, VIBE_CARD_HEIGHT } from '../../components/feed/PostCard';
import { HubRow } from '../../components/hub/HubRow';
import { AddButton } from '../../components/ui/AddButton';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Flex';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useVibes } from '../../hooks/feed/usePosts';
import { useHubUniversityId } from '../../hooks/hub/useHub';

export function FeedScreen() {
  const { t } = useTranslation();
  const vibes = useVibes();
  const isHubLocked = useHubUniversityId() === null;
  const handleCompose = () => router.push('/posts/new');
  return (
    <Screen header={<TabHeader title={t('tabs.feed')} />}>
      <PagedList
        list={vibes}
        renderRow={renderPostCard}
        rowHeight={VIBE_CARD_HEIGHT}
        header={
          <Column gap={12}>
            <FlashStrip />
            {isHubLocked && (
              <Card>
                <HubRow />
              </Card>
            )}
          </Column>
        }
        emptyState={{
          icon: 'sparkles-outline',
          title: t('feed.emptyTitle'),
          message: t('feed.emptyMessage'),
          action: { label: t('feed.shareVibe'), onPress: handleCompose },
        }}
      />
      <AddButton label={t('feed.newPost')} onPress={handleCompose} />
    </Screen>
  );
}
