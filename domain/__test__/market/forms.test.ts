import * as v from 'valibot';
import {
  createItemFormValues,
  createOfferFormSchema,
  isValidItemContent,
  isValidOfferTerms,
  itemFormSchema,
  toDraftPhotos,
  toItemFormValues,
} from '../../src';
import { getIssueKeys } from '../support/getIssueKeys';

describe('item form', () => {
  const buildValues = (overrides) => ({
    ...createItemFormValues('rome'),
    title: ' Analisi  1 ',
    category: 'textbooks',
    price: '12,5',
    photos: toDraftPhotos(['media://public/owner/a.jpg']),
    ...overrides,
  });

  test.each([
    [{}, { title: 'Analisi 1', price: 1250, course: null, isbn: null }],
    [{ price: '0' }, { price: 0 }],
    [{ price: '19.99' }, { price: 1999 }],
    [{ price: '5.000' }, { price: 500_000 }],
    [{ isbn: 'ISBN-13: 978-0-306-40615-7' }, { isbn: '9780306406157' }],
    [{ isbn: '0 8044 2957 x' }, { isbn: '080442957X' }],
    [
      { category: 'bikes', course: 'Analisi', isbn: '12' },
      { course: null, isbn: null },
    ],
  ])('parses %j to valid content that survives an edit', (overrides, expected) => {
    const content = v.parse(itemFormSchema, buildValues(overrides));
    expect(content).toMatchObject(expected);
    expect(isValidItemContent(content, 'owner')).toBe(true);
    expect(v.parse(itemFormSchema, toItemFormValues(content))).toEqual(content);
  });

  test.each([
    ['category', '', 'validation.required'],
    ['price', '', 'validation.required'],
    ['price', '5000,01', 'validation.amountRange'],
    ['isbn', '978-0-306-40615-8', 'market.validation.isbn'],
    ['isbn', '12345', 'market.validation.isbn'],
    ['photos', [], 'media.validation.photoRequired'],
  ])('refuses %s %j', (field, value, expectedKey) => {
    expect(getIssueKeys(itemFormSchema, buildValues({ [field]: value }))).toEqual({
      [field]: expectedKey,
    });
  });
});

describe('offer form', () => {
  const PRICED = { price: 40_00, swapAccepted: false };
  const SWAPPABLE = { price: 40_00, swapAccepted: true };
  const FREE = { price: 0, swapAccepted: false };
  const buildValues = (overrides) => ({ isSwap: false, amount: '', note: '', ...overrides });

  test.each([
    [PRICED, { amount: '60.00' }, { amount: 60_00, isSwap: false, note: null }],
    [PRICED, { amount: '€ 0,01', note: ' Hi ' }, { amount: 1, isSwap: false, note: 'Hi' }],
    [FREE, { amount: '5' }, { amount: null, isSwap: false, note: null }],
    [
      SWAPPABLE,
      { isSwap: true, amount: 'x', note: 'Lamp' },
      { amount: null, isSwap: true, note: 'Lamp' },
    ],
  ])('on %j accepts %j', (item, overrides, expected) => {
    expect(v.parse(createOfferFormSchema(item), buildValues(overrides))).toEqual(expected);
    expect(isValidOfferTerms(expected, item)).toBe(true);
  });

  test.each([
    [PRICED, { amount: '60.01' }, { amount: 'market.validation.offerRange' }],
    [PRICED, { amount: '0' }, { amount: 'market.validation.offerRange' }],
    [PRICED, { amount: '12,5,0' }, { amount: 'validation.amountFormat' }],
    [PRICED, {}, { amount: 'validation.required' }],
    [PRICED, { isSwap: true, note: 'Lamp' }, { isSwap: 'market.validation.swapNotAccepted' }],
    [SWAPPABLE, { isSwap: true, note: ' ' }, { note: 'validation.required' }],
  ])('on %j refuses %j', (item, overrides, expected) => {
    expect(getIssueKeys(createOfferFormSchema(item), buildValues(overrides))).toEqual(expected);
  });
});
