import path from 'node:path';
import { i18n } from '../../mobile/src/locales/i18n';

// SCREEN_VARIANTS lists <light|dark>-<en|it>-<width>, separated by commas.
// SCREENSHOT_DIRECTORY receives a PNG of each state.
const { SCREEN_VARIANTS = 'light-en-390,dark-it-320', SCREENSHOT_DIRECTORY } = process.env;

function parseVariant(name) {
  const [, colorScheme, language, width] = /^(light|dark)-(en|it)-(\d+)$/.exec(name) ?? [];
  if (!width) throw new Error(`SCREEN_VARIANTS: expected a value like dark-it-320, got "${name}".`);
  const viewport = { width: Number(width), height: Number(width) < 360 ? 640 : 844 };
  const locale = language === 'it' ? 'it-IT' : 'en-GB';
  return { name, t: i18n.getFixedT(language), deviceOptions: { colorScheme, locale, viewport } };
}

export const VARIANTS = SCREEN_VARIANTS.split(',').map(parseVariant);

export async function saveScreenshot(page, title) {
  if (SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${title}.png`) });
}
