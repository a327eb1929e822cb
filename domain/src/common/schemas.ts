import * as v from 'valibot';
import { isCalendarDate } from './calendarDate';
import { parseEuroCents } from './money';
import { normalizeText } from './text';
import { encodeIssue } from './validationIssue';

export type Bounds = { readonly min: number; readonly max: number };

export const PAGE_SIZE = 20;
export const REQUIRED_ISSUE = encodeIssue('validation.required');

export const CITIES = ['cassino', 'rome'] as const;
export type City = (typeof CITIES)[number];
export const citySchema = v.picklist(CITIES, REQUIRED_ISSUE);

export const LOCALES = ['en', 'it'] as const;
export type Locale = (typeof LOCALES)[number];
export const localeSchema = v.picklist(LOCALES);

/** Excludes `/` and Firestore's reserved `__…__` form, so an id is always one path segment. */
export const idSchema = v.pipe(v.string(), v.regex(/^[A-Za-z0-9][\w-]{0,199}$/));

export const calendarDateSchema = v.pipe(
  v.string(REQUIRED_ISSUE),
  v.check(isCalendarDate, encodeIssue('validation.date')),
);

/** Stored text. Length is in UTF-16 units, and padding does not count towards `min`. */
export function createTextSchema({ min, max }: Bounds) {
  return v.pipe(
    v.string(),
    v.maxLength(max, encodeIssue('validation.tooLong', { max })),
    v.check(
      (text) => text.trim().length >= min,
      min > 1 ? encodeIssue('validation.tooShort', { min }) : REQUIRED_ISSUE,
    ),
  );
}

/** Typed text: normalized, then bounded. */
export function createTextInputSchema(bounds: Bounds) {
  return v.pipe(v.string(), v.transform(normalizeText), createTextSchema(bounds));
}

export function createIntegerSchema({ min, max }: Bounds) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

/** A typed amount, parsed to cents. `bounds` is in cents. */
export function createCentsInputSchema({ min, max }: Bounds) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty(REQUIRED_ISSUE),
    v.transform(parseEuroCents),
    v.number(encodeIssue('validation.amountFormat')),
    v.check(
      (cents) => cents >= min && cents <= max,
      encodeIssue('validation.amountRange', { min: min / 100, max: max / 100 }),
    ),
  );
}

/** A typed amount, parsed to whole euros. `bounds` is in euros. */
export function createEurosInputSchema({ min, max }: Bounds) {
  return v.pipe(
    createCentsInputSchema({ min: min * 100, max: max * 100 }),
    v.transform((cents) => cents / 100),
    v.integer(encodeIssue('validation.wholeEuros')),
  );
}

/** Parses a blank field to null, and any other text with `schema`. */
export function allowBlankInput<Output>(schema: v.GenericSchema<string, Output>) {
  return v.pipe(
    v.string(),
    v.transform((text) => text.trim() || null),
    v.nullable(schema),
  );
}
