import { getDefaultBoard } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { renderPostCard, TEXT_POST_CARD_HEIGHT } from '../../components/feed/PostCard';
import { HubOverview } from '../../components/hub/HubOverview';
import { LockedHub } from '../../components/hub/LockedHub';
import { AddButton } from '../../components/ui/AddButton';
import { AppText } from '../../components/ui/AppText';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useHubPosts, useHubUniversityId } from '../../hooks/hub/useHub';
import { useUniversity } from '../../hooks/profile/useProfile';

function UniversityHub({ universityId }: Readonly<{ universityId: string }>) {
  const { t } = useTranslation();
  const university = useUniversity(universityId);
  const posts = useHubPosts(universityId);
  const generalBoard = getDefaultBoard(universityId, 'general');
  return (
    <Screen
      header={
        <TabHeader title={t('tabs.hub')}>
          <AppText color="textMuted" numberOfLines={2}>
            {university?.name ?? '…'}
          </AppText>
        </TabHeader>
      }
    >
      <PagedList
        list={posts}
        renderRow={renderPostCard}
        rowHeight={TEXT_POST_CARD_HEIGHT}
        header={<HubOverview universityId={universityId} />}
        emptyState={{
          icon: 'chatbubbles-outline',
          title: t('feed.noPosts'),
          message: t('hub.noPostsMessage'),
        }}
      />
      <AddButton
        label={t('hub.newPost')}
        onPress={() => router.push(`/boards/${generalBoard.id}/new`)}
      />
    </Screen>
  );
}

export function HubScreen() {
  const { t } = useTranslation();
  const universityId = useHubUniversityId();
  if (!universityId) return <LockedHub header={<TabHeader title={t('tabs.hub')} />} />;
  return <UniversityHub universityId={universityId} />;
}
