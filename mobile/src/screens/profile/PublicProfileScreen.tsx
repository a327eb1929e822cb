import { buildReportTarget } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { PublicProfileContent } from '../../components/profile/PublicProfileContent';
import { UserSummary } from '../../components/profile/UserSummary';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Row } from '../../components/ui/Flex';
import { HeaderBar } from '../../components/ui/HeaderBar';
import { IconButton } from '../../components/ui/IconButton';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { Screen } from '../../components/ui/Screen';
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
    <HeaderBar isWide>
      <Row gap={8}>
        <BackButton />
        <AppText role="heading" variant="heading" numberOfLines={1} grow>
          {t('tabs.profile')}
        </AppText>
        {actions.map((action) => (
          <IconButton key={action.label} {...action} />
        ))}
      </Row>
      <UserSummary userId={userId} isLarge />
    </HeaderBar>
  );
  return (
    <Screen header={header}>
      <PublicProfileContent profile={query.data} />
    </Screen>
  );
}
