import * as v from 'valibot';
import {
  allowBlankInput,
  citySchema,
  createCentsInputSchema,
  createTextInputSchema,
  encodeIssue,
  REQUIRED_ISSUE,
  type City,
  toAmountInput,
} from '../common';
import { createPhotosInputSchema, toDraftPhotos } from '../media';
import { isValidIsbn, normalizeIsbn } from './isbn';
import { ITEM_CATEGORIES, ITEM_CONDITIONS, ITEM_LIMITS, type ItemContent } from './item';

const itemFieldsSchema = v.object({
  title: createTextInputSchema(ITEM_LIMITS.title),
  category: v.pipe(v.string(), v.picklist(ITEM_CATEGORIES, REQUIRED_ISSUE)),
  condition: v.picklist(ITEM_CONDITIONS),
  price: createCentsInputSchema(ITEM_LIMITS.price),
  swapAccepted: v.boolean(),
  description: createTextInputSchema(ITEM_LIMITS.description),
  course: allowBlankInput(createTextInputSchema(ITEM_LIMITS.course)),
  isbn: allowBlankInput(
    v.pipe(
      v.string(),
      v.transform(normalizeIsbn),
      v.check(isValidIsbn, encodeIssue('market.validation.isbn')),
    ),
  ),
  city: citySchema,
  photos: createPhotosInputSchema(ITEM_LIMITS.photos),
});

type ItemFormValues = v.InferInput<typeof itemFieldsSchema>;

/** Parses the editor's fields, as typed, to `ItemContent`. Only a textbook keeps course and ISBN. */
export const itemFormSchema = v.pipe(
  v.custom<ItemFormValues>((values) => typeof values === 'object' && values !== null),
  v.transform((values) =>
    values.category === 'textbooks' ? values : { ...values, course: '', isbn: '' },
  ),
  itemFieldsSchema,
);

export function createItemFormValues(city: City): ItemFormValues {
  return {
    title: '',
    category: '',
    condition: 'good',
    price: '',
    swapAccepted: false,
    description: '',
    course: '',
    isbn: '',
    city,
    photos: [],
  };
}

export function toItemFormValues(item: ItemContent): ItemFormValues {
  return {
    title: item.title,
    category: item.category,
    condition: item.condition,
    price: toAmountInput(item.price / 100),
    swapAccepted: item.swapAccepted,
    description: item.description,
    course: item.course ?? '',
    isbn: item.isbn ?? '',
    city: item.city,
    photos: toDraftPhotos(item.photos),
  };
}
