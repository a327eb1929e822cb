import { buildReportTarget } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { PublicProfileContent } from '../../components/profile/PublicProfileContent';
import { UserSummary } from '../../components/profile/UserSummary';
import { IconButton } from '../../components/ui/IconButton';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { useFreshProfile } from '../../hooks/profile/useProfile';
import { useRouteId } from '../../hooks/useRouteId';

export function PublicProfileScreen() {
  const { t } = useTranslation();
  const userId = useRouteId();
  const query = useFreshProfile(userId);
  const actions = useSafetyActions(buildReportTarget('user', userId, userId));
  if (!query.data) {
    return (
      <RecordFallback
        query={query}
        title={t('tabs.profile')}
        goneTitle={t('moderation.profile.unavailableTitle')}
      />
    );
  }
  const header = (
    <ScreenHeader
      isWide
      title={t('tabs.profile')}
      actions={actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    >
      <UserSummary userId={userId} isLarge />
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      <PublicProfileContent profile={query.data} />
    </Screen>
  );
}
