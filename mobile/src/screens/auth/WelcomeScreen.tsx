import { Redirect } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { LegalLinks } from '../../components/account/LegalLinks';
import { EmailCodeForm } from '../../components/auth/EmailCodeForm';
import { AppText } from '../../components/ui/AppText';
import { Logo } from '../../components/ui/Logo';
import { OfflineBanner } from '../../components/ui/OfflineBanner';
import { Screen } from '../../components/ui/Screen';
import { ToneScope } from '../../components/ui/ThemeProvider';
import { useSignIn } from '../../hooks/auth/useSignIn';
import { useSessionStore } from '../../stores/sessionStore';
import { useStyles } from '../../styles/auth/WelcomeScreen.styles';
import { loadSignedInScreens } from '../lazyScreens';

export function WelcomeScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useSessionStore((state) => state.userId);
  const { flow, WelcomeAccessory } = useSignIn();

  // The rest of the app downloads while the user looks for the e-mail.
  useEffect(() => {
    if (flow.sentToEmail) void loadSignedInScreens();
  }, [flow.sentToEmail]);

  if (userId) return <Redirect href="/" />;
  return (
    <Screen>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <View style={styles.hero}>
          <ToneScope tone="primary">
            <Logo size={88} />
            <AppText role="heading" variant="display">
              Cortile
            </AppText>
            <AppText color="textMuted" align="center">
              {t('auth.tagline')}
            </AppText>
          </ToneScope>
        </View>
        <OfflineBanner />
        <View style={styles.form}>
          <EmailCodeForm
            flow={flow}
            emailLabel={t('auth.email')}
            emailHint={t('auth.emailHint')}
            submitLabel={t('auth.signIn')}
          />
          <LegalLinks />
          {WelcomeAccessory && <WelcomeAccessory />}
        </View>
      </ScrollView>
    </Screen>
  );
}
