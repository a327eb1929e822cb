import * as v from 'valibot';
import { allowBlankInput, createCentsInputSchema } from './schemas';
import { encodeIssue } from './validationIssue';

/** In euros, inclusive. Null leaves that end open. */
export type PriceRange = { minPrice: number | null; maxPrice: number | null };

const priceBoundSchema = allowBlankInput(
  v.pipe(
    createCentsInputSchema({ min: 0, max: 100_000_00 }),
    v.transform((cents) => cents / 100),
  ),
);

export const PRICE_RANGE_ENTRIES = { minPrice: priceBoundSchema, maxPrice: priceBoundSchema };

const priceOrderCheck = v.forward(
  v.check(
    ({ minPrice, maxPrice }: PriceRange) => (minPrice ?? 0) <= (maxPrice ?? Infinity),
    encodeIssue('validation.priceOrder'),
  ),
  ['maxPrice'],
);

/** Adds to a filter form's `schema` an issue on `maxPrice` when it is below `minPrice`. */
export function requireOrderedPrices<Input, Output extends PriceRange>(
  schema: v.GenericSchema<Input, Output>,
): v.GenericSchema<Input, Output> {
  // A validation returns its input, so it keeps the fields that `PriceRange` lacks.
  return v.pipe(schema, priceOrderCheck as unknown as v.GenericValidation<Output>);
}

/** The text of an amount field: blank for null, and with cents only when `euros` has some. */
export function toAmountInput(euros: number | null): string {
  return euros?.toFixed(Number.isInteger(euros) ? 0 : 2) ?? '';
}

export function toPriceRangeFormValues({ minPrice, maxPrice }: PriceRange) {
  return { minPrice: toAmountInput(minPrice), maxPrice: toAmountInput(maxPrice) };
}

export function hasPriceRange({ minPrice, maxPrice }: PriceRange): boolean {
  return minPrice !== null || maxPrice !== null;
}
