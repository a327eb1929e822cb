import { CODE_LIFETIME_MS, MINUTE_MS, type Locale } from '@cortile/domain';
import type { EmailPurpose } from './emailIndex';

const LIFETIME_MINUTES = CODE_LIFETIME_MS / MINUTE_MS;

const TEXTS = {
  en: {
    signIn: 'is your Cortile sign-in code',
    university: 'is your code to verify your university email on Cortile',
    footer: `It is valid for ${LIFETIME_MINUTES} minutes. Never share it: nobody from Cortile will ask for it.\nIf you did not ask for a code, you can ignore this email.`,
  },
  it: {
    signIn: 'è il tuo codice di accesso a Cortile',
    university: 'è il codice per verificare la tua email universitaria su Cortile',
    footer: `Vale ${LIFETIME_MINUTES} minuti. Non condividerlo: nessuno di Cortile te lo chiederà.\nSe non hai chiesto un codice, ignora questa email.`,
  },
} satisfies Record<Locale, Record<EmailPurpose | 'footer', string>>;

export function buildCodeMail(purpose: EmailPurpose, locale: Locale, code: string) {
  const subject = `${code} ${TEXTS[locale][purpose]}`;
  return { subject, text: `${subject}.\n\n${TEXTS[locale].footer}\n` };
}
