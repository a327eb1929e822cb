import type { Listing } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate, formatEuros } from '../../utils/format';
import { FactGrid } from '../ui/FactGrid';

export function ListingFacts({ listing }: Readonly<{ listing: Listing }>) {
  const { t } = useTranslation();
  const { deposit, availableFrom, availableTo, furnished, flatmateCount } = listing;
  const { roomType = null, contractType = null, hasLandlordConsent = null } = listing;
  const consentText =
    hasLandlordConsent === null
      ? t('housing.unspecified')
      : t(hasLandlordConsent ? 'common.yes' : 'housing.facts.notYet');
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
        {
          label: t('housing.facts.roomType'),
          value: roomType && t(`housing.roomTypes.${roomType}`),
        },
        { label: t('housing.facts.flatmates'), value: flatmateCount?.toString() ?? null },
        {
          label: t('housing.facts.contract'),
          value: contractType && t(`housing.contractTypes.${contractType}.label`),
        },
        {
          label: t('housing.facts.landlordConsent'),
          value: listing.type === 'takeover' ? consentText : null,
        },
      ]}
    />
  );
}
