const CURRENCY_PATTERN = /^(?:€|euros?|eur)|(?:€|euros?|eur)$/i;
const PLAIN_AMOUNT_PATTERN = /^(\d{1,9})(?:[.,](\d{0,2}))?$/;
const GROUPED_AMOUNT_PATTERN =
  /^([1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})?)(?:(?!\2)[.,](\d{1,2}))?$/;

function combineCents(euros = '', cents = ''): number {
  return Number(euros.replace(/\D/g, '')) * 100 + Number(cents.padEnd(2, '0'));
}

/**
 * Parses an amount in Italian or English notation. A separator followed by three digits groups
 * thousands; one followed by one or two digits starts the cents. Returns null for anything else.
 */
export function parseEuroCents(text: string): number | null {
  const amount = text
    .trim()
    .replace(CURRENCY_PATTERN, '')
    .trim()
    .replace(/^[.,](?=\d)/, '0,');
  const plain = PLAIN_AMOUNT_PATTERN.exec(amount);
  if (plain) return combineCents(plain[1], plain[2]);
  const grouped = GROUPED_AMOUNT_PATTERN.exec(amount);
  return grouped ? combineCents(grouped[1], grouped[3]) : null;
}
