const IBAN = /\b[a-z]{2}\d{2} ?[a-z]{0,4}(?: ?\d){10,26}\b/g;
const URL_HOST = /^[("<]?(https?:\/\/)?([a-z0-9.-]{1,253}\.[a-z]{2,24})(\/)?/;
// Without a scheme or a path, only the suffix tells a host from a missing space after a full stop.
const HOST_SUFFIX = /\.(?:com|it|net|org|eu|info|xyz|top|site|online|shop|app|link|example)$/;

const BOOKING_BRAND =
  /air-?bnb|b[o0]{2}king|tripadvisor|vrbo|spotahome|uniplaces|housinganywhere|idealista|immobiliare/;
const PAYMENT_BRAND =
  /subito|vinted|ebay|wallapop|paypal|poste|inpost|dhl|fedex|brt|gls|tnt|dpd|nexi|satispay|revolut|cortile/;
const CHECKOUT_WORD =
  /pay|paga|checkout|secur|sicur|verif|conf[ei]rm|claim|ricev|prenot|reserv|order|ordin|deposit|caparr|incass|sblocc|rimbors|refund|login|escrow/;

/** True when `host` names a brand that is not its registered name, as in "airbnb-rooms.example". */
function imitatesBrand(host: string, brandPattern: RegExp): boolean {
  const brand = brandPattern.exec(host)?.[0];
  const [, registeredName] = host
    .replace(/\.com?\./, '.')
    .split('.')
    .reverse();
  return brand !== undefined && brand !== registeredName;
}

function replaceUrl(chunk: string): string {
  const [, scheme, host, path] = URL_HOST.exec(chunk) ?? [];
  if (!host || !(scheme || path || HOST_SUFFIX.test(host))) return chunk;

  const punctuation = /[.,!?]$/.exec(chunk)?.[0] ?? '';
  if (imitatesBrand(host, BOOKING_BRAND)) return `_url_fake_booking${punctuation}`;
  if (imitatesBrand(host, PAYMENT_BRAND)) return `_url_fake_payment${punctuation}`;
  if (BOOKING_BRAND.test(host)) return `${path ? '_url_booking' : '_booking_site'}${punctuation}`;
  return `${CHECKOUT_WORD.test(chunk) ? '_url_checkout' : '_url'}${punctuation}`;
}

/** Replaces IBANs and URLs in normalized `text` with placeholder words that lexicons can name. */
export function replaceIdentifiers(text: string): string {
  return text
    .replace(/https?:\/\//g, ' $&')
    .replace(/[!-~]+/g, replaceUrl)
    .replace(IBAN, '_iban');
}
