import { classifyRent, type Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useRentBenchmark } from '../../hooks/housing/useRentBenchmark';
import { formatEuros } from '../../utils/format';
import { formatRentRange } from '../../utils/housing/rentText';
import { AppText } from '../ui/AppText';
import { SectionCard } from '../ui/SectionCard';
import { RentHistogram } from './RentHistogram';

export function RentComparison({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const benchmark = useRentBenchmark(listing);
  if (!benchmark) return null;
  return (
    <SectionCard icon="stats-chart-outline" title={t('housing.comparison.title')}>
      <AppText>
        {t(`housing.comparison.levels.${classifyRent(listing, benchmark)}`, {
          rent: formatEuros(listing.priceMonthly),
        })}
      </AppText>
      <RentHistogram distribution={benchmark} rent={listing.priceMonthly} />
      <AppText variant="caption" color="textMuted">
        {formatRentRange(benchmark, listing)}
        {listing.roomType === 'shared' && ` ${t('housing.comparison.sharedRoomHint')}`}
      </AppText>
    </SectionCard>
  );
}
