import { parseTypedPrices } from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ListingForm } from '../../hooks/housing/useListingEditor';
import { useRentBenchmark } from '../../hooks/housing/useRentBenchmark';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { formatRentRange } from '../../utils/housing/rentText';
import { FormAmountField, FormSwitchField } from '../ui/FormFields';
import { DepositCapNotice } from './DepositCapNotice';
import { LowRentNotice } from './LowRentNotice';

// A rent of 1200 is typed by way of 120, which must not flash a warning.
const WARNING_DELAY_MS = 700;

export function ListingCostFields({ form }: Readonly<{ form: ListingForm }>) {
  const { t } = useTranslation();
  const [city, type, area, roomType, rentText, depositText, billsIncluded] = useWatch({
    control: form.control,
    name: ['city', 'type', 'area', 'roomType', 'priceMonthly', 'deposit', 'billsIncluded'],
  });
  const listing = { city, type, area, roomType: type === 'flat' ? null : roomType };
  const benchmark = useRentBenchmark(listing);
  const prices = parseTypedPrices(useDebouncedValue(rentText, WARNING_DELAY_MS), depositText);
  return (
    <>
      <FormAmountField
        form={form}
        name="priceMonthly"
        label={t('housing.rent')}
        hint={benchmark ? formatRentRange(benchmark, listing) : undefined}
      />
      {prices && <LowRentNotice listing={{ ...listing, ...prices }} isOwner />}
      <FormAmountField form={form} name="deposit" label={t('housing.optionalDeposit')} />
      {prices && <DepositCapNotice {...prices} />}
      <FormSwitchField form={form} name="billsIncluded" label={t('housing.billsIncluded')} />
      {!billsIncluded && (
        <FormAmountField
          form={form}
          name="billsMonthly"
          label={t('housing.costs.billsField')}
          hint={t('housing.costs.billsHint')}
        />
      )}
      <FormAmountField
        form={form}
        name="buildingFeesMonthly"
        label={t('housing.costs.buildingFeesField')}
        hint={t('housing.costs.buildingFeesHint')}
      />
    </>
  );
}
