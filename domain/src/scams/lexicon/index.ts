/**
 * A concept is a list of phrases, English then Italian, separated by commas or line breaks and
 * spelled as `tokenizeText` outputs them ("can not", "all estero", "_iban"). A phrase is a sequence
 * of slots, of which the first is required.
 *
 *   pay|send   either word             spedi*    any word with this prefix
 *   the|a?     an optional word        <money>   any phrase of another concept
 *   !if|when   not followed by these   ...       up to four words, none a negation
 *   #          a number                #0        a multiple of 10
 */
export * from './absence';
export * from './accounts';
export * from './benignContexts';
export * from './everydayLife';
export * from './grammar';
export * from './identity';
export * from './payment';
export * from './paymentMethods';
export * from './pressure';
export * from './rentals';
export * from './warnings';
