import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { LEGAL_DOCUMENTS } from '../../constants/account/legalDocuments';
import { useStyles } from '../../styles/account/LegalLinks.styles';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Touchable } from '../ui/Touchable';

export function LegalLinks() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column>
      <AppText variant="caption" color="textMuted" align="center">
        {t('account.agreement')}
      </AppText>
      <Row justify="center" wrap>
        {LEGAL_DOCUMENTS.map(({ name }) => (
          <Touchable
            key={name}
            role="link"
            onPress={() => router.push(`/legal/${name}`)}
            style={styles.link}
          >
            <AppText variant="label" color="accentText">
              {t(`account.links.${name}`)}
            </AppText>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}
