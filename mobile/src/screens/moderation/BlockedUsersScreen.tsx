import { useTranslation } from 'react-i18next';
import { BlockedUserCard } from '../../components/moderation/BlockedUserCard';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBlockedUsers } from '../../hooks/moderation/useBlockedUsers';

const renderBlockedUser = ({ id }: { id: string }) => <BlockedUserCard userId={id} />;

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('moderation.blockedUsers.title')} />}>
      <PagedList
        list={useBlockedUsers()}
        renderRow={renderBlockedUser}
        rowHeight={70}
        emptyState={{
          icon: 'ban-outline',
          title: t('moderation.blockedUsers.emptyTitle'),
          message: t('moderation.blockedUsers.emptyMessage'),
        }}
      />
    </Screen>
  );
}
