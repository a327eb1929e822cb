import { classifyRent, type ListingContent } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useRentBenchmark } from '../../hooks/housing/useRentBenchmark';
import { formatEuros } from '../../utils/format';
import { Notice } from '../ui/Notice';

type Props = Readonly<{
  listing: Pick<ListingContent, 'city' | 'type' | 'area' | 'priceMonthly' | 'roomType'>;
  isOwner: boolean;
}>;

export function LowRentNotice({ listing, isOwner }: Props) {
  const { t } = useTranslation();
  const benchmark = useRentBenchmark(listing);
  if (!benchmark || classifyRent(listing, benchmark) !== 'suspicious') return null;
  return (
    <Notice
      icon="warning"
      title={t('housing.lowRent.title')}
      message={t(isOwner ? 'housing.lowRent.ownerMessage' : 'housing.lowRent.message', {
        median: formatEuros(benchmark.median),
      })}
    />
  );
}
