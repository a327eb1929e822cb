import { formatEmailDomains, type University } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useUniversityVerification } from '../../hooks/hub/useUniversityVerification';
import { EmailCodeForm } from '../auth/EmailCodeForm';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

export function UniversityEmailForm({ university }: Readonly<{ university: University }>) {
  const { t } = useTranslation();
  const flow = useUniversityVerification(university);
  return (
    <>
      {!flow.sentToEmail && (
        <>
          <Row gap={12}>
            <Icon name="checkmark-circle" size={44} color="verifiedBadge" />
            <AppText grow>{t('hub.verification.intro')}</AppText>
          </Row>
          <Card>
            <ListRow
              icon="school-outline"
              label={university.name}
              description={t('profile.changeUniversity')}
              onPress={() => router.push('/settings/profile')}
            />
          </Card>
        </>
      )}
      <EmailCodeForm
        flow={flow}
        emailLabel={t('hub.verification.email')}
        emailHint={t('hub.verification.emailHint', {
          domains: formatEmailDomains(university.emailDomains),
        })}
        submitLabel={t('hub.verify')}
      />
    </>
  );
}
