import { LISTING_STALE_AFTER_DAYS, type Locale } from '@cortile/domain';

type MailFields = { title: string; url: string; closingDate: string };

const TEMPLATES = {
  en: ({ title, url, closingDate }) => ({
    subject: `Still available? “${title}”`,
    text: `Your listing “${title}” has not changed for ${LISTING_STALE_AFTER_DAYS} days. If the place is still available, open the listing and confirm with one tap:\n\n${url}\n\nOtherwise we will mark it taken on ${closingDate}. You can reopen it at any time.`,
  }),
  it: ({ title, url, closingDate }) => ({
    subject: `Ancora disponibile? “${title}”`,
    text: `Il tuo annuncio “${title}” non cambia da ${LISTING_STALE_AFTER_DAYS} giorni. Se l’alloggio è ancora disponibile, apri l’annuncio e conferma con un tocco:\n\n${url}\n\nAltrimenti ${closingDate} lo segneremo come affittato. Potrai riaprirlo quando vuoi.`,
  }),
} satisfies Record<Locale, (fields: MailFields) => { subject: string; text: string }>;

export function buildStaleListingMail(
  locale: Locale,
  { title, url, closesAt }: { title: string; url: string; closesAt: number },
) {
  const closingDate = new Date(closesAt).toLocaleDateString(locale === 'it' ? 'it-IT' : 'en-GB', {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
    timeZone: 'Europe/Rome',
  });
  return TEMPLATES[locale]({ title, url, closingDate });
}
