import { getRentBinIndex, type RentDistribution } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_BAR_HEIGHT, useStyles } from '../../styles/housing/RentHistogram.styles';
import { formatEuros } from '../../utils/format';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

type Props = Readonly<{ distribution: RentDistribution; rent: number }>;

export function RentHistogram({ distribution: { binCounts, median }, rent }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const markedIndex = getRentBinIndex(rent, median);
  const maxCount = Math.max(...binCounts);
  const amounts = { rent: formatEuros(rent), median: formatEuros(median) };
  return (
    <Column accessible role="img" aria-label={t('housing.comparison.chart', amounts)} gap={4}>
      <Row gap={4} align="flex-end">
        {binCounts.map((count, index) => (
          <Column key={index} align="center" gap={2} grow>
            {index === markedIndex && <Icon name="location" size={20} color="accentText" />}
            <View
              style={[
                styles.bar,
                index === markedIndex && styles.markedBar,
                { height: (count / maxCount) * MAX_BAR_HEIGHT },
              ]}
            />
          </Column>
        ))}
      </Row>
      <Row gap={4}>
        <AppText variant="caption" color="textMuted" grow>
          {t('housing.comparison.lower')}
        </AppText>
        <AppText variant="captionBold">{t('housing.comparison.median', amounts)}</AppText>
        <AppText variant="caption" color="textMuted" align="right" grow>
          {t('housing.comparison.higher')}
        </AppText>
      </Row>
    </Column>
  );
}
