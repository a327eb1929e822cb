import { LISTING_LIMITS, type Listing } from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useListingEditor } from '../../hooks/housing/useListingEditor';
import { getCityOptions } from '../../utils/cityOptions';
import { getAreaOptions, getListingTypeOptions } from '../../utils/housing/listingText';
import { PhotoField } from '../media/PhotoField';
import { EditorLayout } from '../ui/EditorLayout';
import {
  FormChipField,
  FormDateField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
} from '../ui/FormFields';
import { ListingCostFields } from './ListingCostFields';
import { ListingFactFields } from './ListingFactFields';

/** `listing` is null for a new one. */
export function ListingEditor({ listing }: Readonly<{ listing: Listing | null }>) {
  const { t } = useTranslation();
  const { form, uploads, ...editor } = useListingEditor(listing);
  const [city, type] = useWatch({ control: form.control, name: ['city', 'type'] });
  return (
    <EditorLayout title={t(listing ? 'housing.edit' : 'housing.post')} editor={editor}>
      <PhotoField uploads={uploads} />
      <FormChipField
        form={form}
        name="type"
        label={t('housing.type')}
        hint={type === 'takeover' ? t('housing.takeoverHint') : undefined}
        options={getListingTypeOptions()}
      />
      <FormTextField
        form={form}
        name="title"
        label={t('common.title')}
        placeholder={t('housing.titlePlaceholder')}
        lengthLimit={LISTING_LIMITS.title.max}
      />
      <FormChipField form={form} name="city" label={t('common.city')} options={getCityOptions()} />
      <FormSelectField
        form={form}
        name="area"
        label={t('housing.area')}
        options={getAreaOptions(city)}
      />
      <ListingCostFields form={form} />
      <FormSwitchField form={form} name="furnished" label={t('housing.furnished')} />
      <FormDateField form={form} name="availableFrom" label={t('housing.availableFrom')} />
      <FormDateField
        form={form}
        name="availableTo"
        label={t('housing.availableTo')}
        placeholder={type === 'takeover' ? undefined : t('housing.noEndDate')}
        isClearable
      />
      <FormTextField
        form={form}
        name="description"
        label={t('common.description')}
        placeholder={t('housing.descriptionPlaceholder')}
        lengthLimit={LISTING_LIMITS.description.max}
        multiline
      />
      <ListingFactFields form={form} type={type} />
    </EditorLayout>
  );
}
