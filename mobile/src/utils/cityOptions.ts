import { CITIES } from '@cortile/domain';
import { i18n } from '../locales/i18n';

export function getCityOptions() {
  return CITIES.map((city) => ({ value: city, label: i18n.t(`cities.${city}`) }));
}
