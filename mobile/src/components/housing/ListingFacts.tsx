import type { Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate, formatEuros } from '../../utils/format';
import { FactGrid } from '../ui/FactGrid';

export function ListingFacts({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const { deposit, availableFrom, availableTo, furnished } = listing;
  return (
    <FactGrid
      facts={[
        {
          label: t('housing.deposit'),
          value: deposit === null ? t('housing.notStated') : formatEuros(deposit),
        },
        { label: t('housing.from'), value: formatCalendarDate(availableFrom) },
        { label: t('housing.until'), value: availableTo && formatCalendarDate(availableTo) },
        { label: t('housing.furnished'), value: t(furnished ? 'common.yes' : 'common.no') },
      ]}
    />
  );
}
