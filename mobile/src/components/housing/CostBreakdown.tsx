import { computeListingCosts, type Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../styles/housing/CostBreakdown.styles';
import { formatEuros } from '../../utils/format';
import { formatCostTotal } from '../../utils/housing/rentText';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { SectionCard } from '../ui/SectionCard';
import { CostRow } from './CostRow';

export function CostBreakdown({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { monthly, moveIn } = computeListingCosts(listing);
  const formatCost = (amount: number | null = null) =>
    amount === null ? t('housing.costs.unknown') : formatEuros(amount);
  return (
    <SectionCard icon="wallet-outline" title={t('housing.costs.title')}>
      <Column role="list" gap={6}>
        <CostRow label={t('housing.costs.rent')} value={formatCost(listing.priceMonthly)} />
        <CostRow
          label={t('housing.costs.bills')}
          value={
            listing.billsIncluded ? t('housing.costs.included') : formatCost(listing.billsMonthly)
          }
        />
        <CostRow
          label={t('housing.costs.buildingFees')}
          value={formatCost(listing.buildingFeesMonthly)}
        />
        <CostRow label={t('housing.costs.monthlyTotal')} value={formatCostTotal(monthly)} isTotal />
      </Column>
      <Column role="list" style={styles.moveIn}>
        <CostRow label={t('housing.costs.moveInTotal')} value={formatCostTotal(moveIn)} isTotal />
      </Column>
      <AppText variant="caption" color="textMuted">
        {t('housing.costs.moveInHint')}
        {!moveIn.isComplete && ` ${t('housing.costs.incompleteHint')}`}
      </AppText>
    </SectionCard>
  );
}
