import { useTranslation } from 'react-i18next';
import { AccountDataCard } from '../../components/account/AccountDataCard';
import { LegalCard } from '../../components/account/LegalCard';
import { SanctionDetails } from '../../components/moderation/SanctionDetails';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { HeaderBar } from '../../components/ui/HeaderBar';
import { Screen } from '../../components/ui/Screen';
import { useSignOut } from '../../hooks/auth/useSignOut';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';

export function SuspendedScreen() {
  const { t } = useTranslation();
  const { suspension } = useCurrentUser();
  const handleSignOut = useSignOut();
  const header = (
    <HeaderBar>
      <AppText role="heading" variant="title">
        {t('moderation.suspension.title')}
      </AppText>
      <AppText color="textMuted">{t('moderation.suspension.message')}</AppText>
    </HeaderBar>
  );
  return (
    <Screen isScrollable header={header}>
      {suspension && <SanctionDetails {...suspension} />}
      <AccountDataCard />
      <LegalCard />
      <Button
        variant="outlined"
        icon="log-out-outline"
        label={t('auth.signOut')}
        onPress={handleSignOut}
      />
    </Screen>
  );
}
