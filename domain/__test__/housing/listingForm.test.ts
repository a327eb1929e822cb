import * as v from 'valibot';
import {
  countHousingFilters,
  createListingFormValues,
  EMPTY_HOUSING_FILTERS,
  housingFiltersFormSchema,
  isValidListingContent,
  listingFormSchema,
  toDraftPhotos,
  toHousingFiltersFormValues,
  toListingFormValues,
} from '../../src';
import { getIssueKeys } from '../support/getIssueKeys';

const PHOTO_URL = 'media://public/owner/a.jpg';
const validValues = {
  ...createListingFormValues('rome', '2027-02-01'),
  title: '  Stanza   singola ',
  priceMonthly: '€ 1.200',
  area: 'rome-pigneto',
  photos: toDraftPhotos([PHOTO_URL]),
};

test('parses typed values to valid content that survives another edit', () => {
  const content = v.parse(listingFormSchema, validValues);
  expect(content).toMatchObject({ title: 'Stanza singola', priceMonthly: 1200, deposit: null });
  expect(isValidListingContent(content, 'owner')).toBe(true);
  expect(v.parse(listingFormSchema, toListingFormValues(content))).toEqual(content);
});

test('optional facts keep zero distinct from blank through another edit', () => {
  const content = v.parse(listingFormSchema, {
    ...validValues,
    buildingFeesMonthly: '0',
    flatmateCount: ' 0 ',
  });
  expect(content).toMatchObject({ billsMonthly: null, buildingFeesMonthly: 0, flatmateCount: 0 });
  expect(v.parse(listingFormSchema, toListingFormValues(content))).toEqual(content);
});

test('a hidden field is neither validated nor saved', () => {
  const hiddenValues = { billsMonthly: 'abc', roomType: 'shared', hasLandlordConsent: true };
  expect(
    v.parse(listingFormSchema, {
      ...validValues,
      ...hiddenValues,
      type: 'flat',
      billsIncluded: true,
    }),
  ).toMatchObject({ billsMonthly: null, roomType: null, hasLandlordConsent: null });
});

test.each([
  [{ title: 'Room' }, { title: 'validation.tooShort' }],
  [{ title: '😀'.repeat(41) }, { title: 'validation.tooLong' }],
  [{ description: 'a'.repeat(2001) }, { description: 'validation.tooLong' }],
  [{ priceMonthly: '' }, { priceMonthly: 'validation.required' }],
  [{ priceMonthly: '12,5,0' }, { priceMonthly: 'validation.amountFormat' }],
  [{ priceMonthly: '49' }, { priceMonthly: 'validation.amountRange' }],
  [{ priceMonthly: '3001' }, { priceMonthly: 'validation.amountRange' }],
  [{ priceMonthly: '400,50' }, { priceMonthly: 'validation.wholeEuros' }],
  [{ billsMonthly: '1001' }, { billsMonthly: 'validation.amountRange' }],
  [{ flatmateCount: '13' }, { flatmateCount: 'housing.validation.flatmateCount' }],
  [{ flatmateCount: '2-3' }, { flatmateCount: 'housing.validation.flatmateCount' }],
  [
    { title: '', area: '' },
    { title: 'validation.tooShort', area: 'housing.validation.areaRequired' },
  ],
  [{ city: 'cassino' }, { area: 'housing.validation.areaRequired' }],
  [{ type: 'takeover' }, { availableTo: 'housing.validation.endDateRequired' }],
  [{ availableTo: '2027-02-01' }, { availableTo: 'housing.validation.dateOrder' }],
  [{ photos: [] }, { photos: 'media.validation.photoRequired' }],
  [
    { photos: toDraftPhotos(Array(9).fill(PHOTO_URL)) },
    { photos: 'media.validation.tooManyPhotos' },
  ],
  [{ photos: [{ source: 'local', id: 'a', url: null }] }, { photos: 'validation.invalid' }],
])('reports the cause of invalid input %#', (overrides, expected) => {
  expect(getIssueKeys(listingFormSchema, { ...validValues, ...overrides })).toEqual(expected);
});

test('filters count a price range once and reject a reversed one', () => {
  const values = {
    ...toHousingFiltersFormValues(EMPTY_HOUSING_FILTERS),
    minPrice: '300',
    maxPrice: '450',
  };
  expect(countHousingFilters(v.parse(housingFiltersFormSchema, values))).toBe(1);
  expect(getIssueKeys(housingFiltersFormSchema, { ...values, minPrice: '451' })).toEqual({
    maxPrice: 'validation.priceOrder',
  });
});
