import { ITEM_LIMITS, type MarketItem } from '@cortile/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useItemEditor } from '../../hooks/market/useItemEditor';
import { getCityOptions } from '../../utils/cityOptions';
import { getCategoryOptions, getConditionOptions } from '../../utils/market/itemText';
import { PhotoField } from '../media/PhotoField';
import { EditorLayout } from '../ui/EditorLayout';
import { FormAmountField, FormChipField, FormSwitchField, FormTextField } from '../ui/FormFields';

/** `item` is null for a new one. */
export function ItemEditor({ item }: Readonly<{ item: MarketItem | null }>) {
  const { t } = useTranslation();
  const { form, uploads, ...editor } = useItemEditor(item);
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <EditorLayout title={t(item ? 'market.edit' : 'market.sell')} editor={editor}>
      <PhotoField uploads={uploads} />
      <FormTextField
        form={form}
        name="title"
        label={t('common.title')}
        placeholder={t('market.titlePlaceholder')}
        lengthLimit={ITEM_LIMITS.title.max}
      />
      <FormChipField
        form={form}
        name="category"
        label={t('market.category')}
        options={getCategoryOptions()}
      />
      {category === 'textbooks' && (
        <>
          <FormTextField
            form={form}
            name="course"
            label={t('market.optionalCourse')}
            placeholder={t('market.coursePlaceholder')}
            lengthLimit={ITEM_LIMITS.course.max}
          />
          {/* No numeric keypad: an ISBN-10 can end in X. */}
          <FormTextField
            form={form}
            name="isbn"
            label={t('market.optionalIsbn')}
            hint={t('market.isbnHint')}
            keyboardType="numbers-and-punctuation"
            autoCorrect={false}
          />
        </>
      )}
      <FormChipField
        form={form}
        name="condition"
        label={t('market.condition')}
        options={getConditionOptions()}
      />
      <FormAmountField
        form={form}
        name="price"
        label={t('market.price')}
        hint={t(item?.status === 'reserved' ? 'market.reservedPriceHint' : 'market.priceHint')}
      />
      <FormSwitchField form={form} name="swapAccepted" label={t('market.swapAccepted')} />
      <FormChipField form={form} name="city" label={t('common.city')} options={getCityOptions()} />
      <FormTextField
        form={form}
        name="description"
        label={t('common.description')}
        placeholder={t('market.descriptionPlaceholder')}
        lengthLimit={ITEM_LIMITS.description.max}
        multiline
      />
    </EditorLayout>
  );
}
