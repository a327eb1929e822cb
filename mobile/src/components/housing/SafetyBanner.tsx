import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStyles } from '../../styles/housing/SafetyBanner.styles';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

// The banner never scrolls away, so a shorter window, or larger text, gets its title only.
const MIN_HEIGHT_FOR_MESSAGE = 700;

export function SafetyBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  return (
    <Touchable role="link" onPress={() => router.push('/renting-guide')} style={styles.banner}>
      <Icon name="shield-checkmark" size={20} color="onWarningContainer" />
      <Column grow>
        <Row>
          <AppText variant="label" color="onWarningContainer" grow>
            {t('housing.safetyTitle')}
          </AppText>
          <Icon name="chevron-forward" size={16} color="onWarningContainer" />
        </Row>
        {height / fontScale >= MIN_HEIGHT_FOR_MESSAGE && (
          <AppText variant="caption" color="onWarningContainer">
            {t('housing.safetyMessage')}
          </AppText>
        )}
      </Column>
    </Touchable>
  );
}
