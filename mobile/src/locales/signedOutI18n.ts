import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { signedOutTexts as en } from './en/signedOutTexts';
import { signedOutTexts as it } from './it/signedOutTexts';

/** Starts with only the texts of signed-out screens. Importing `./i18n` adds the rest. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: en }, it: { translation: it } },
  initAsync: false,
  // Values are rendered as text nodes, never as HTML.
  interpolation: { escapeValue: false },
});
