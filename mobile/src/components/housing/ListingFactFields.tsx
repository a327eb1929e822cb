import { CONTRACT_TYPES, ROOM_TYPES, type ListingType } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import type { ListingForm } from '../../hooks/housing/useListingEditor';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Flex';
import { FormChipField, FormSelectField, FormTextField } from '../ui/FormFields';

type Props = Readonly<{ form: ListingForm; type: ListingType }>;

export function ListingFactFields({ form, type }: Props) {
  const { t } = useTranslation();
  const emptyOption = { value: null, label: t('housing.unspecified') };
  return (
    <>
      <Column>
        <AppText role="heading" aria-level={2} variant="heading">
          {t('housing.facts.title')}
        </AppText>
        <AppText variant="detail" color="textMuted">
          {t('housing.facts.hint')}
        </AppText>
      </Column>
      {type !== 'flat' && (
        <FormChipField
          form={form}
          name="roomType"
          label={t('housing.facts.roomType')}
          options={[
            emptyOption,
            ...ROOM_TYPES.map((value) => ({ value, label: t(`housing.roomTypes.${value}`) })),
          ]}
        />
      )}
      <FormTextField
        form={form}
        name="flatmateCount"
        label={t('housing.facts.flatmates')}
        hint={t('housing.facts.flatmatesHint')}
        inputMode="numeric"
      />
      <FormSelectField
        form={form}
        name="contractType"
        label={t('housing.facts.contract')}
        options={[
          emptyOption,
          ...CONTRACT_TYPES.map((value) => ({
            value,
            label: t(`housing.contractTypes.${value}.label`),
            description: t(`housing.contractTypes.${value}.description`),
          })),
        ]}
      />
      {type === 'takeover' && (
        <FormChipField
          form={form}
          name="hasLandlordConsent"
          label={t('housing.facts.landlordConsent')}
          options={[
            emptyOption,
            { value: true, label: t('common.yes') },
            { value: false, label: t('housing.facts.notYet') },
          ]}
        />
      )}
    </>
  );
}
