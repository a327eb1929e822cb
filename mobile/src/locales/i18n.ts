import { en } from './en';
import { it } from './it';
import { i18n } from './signedOutI18n';

i18n.addResourceBundle('en', 'translation', en);
i18n.addResourceBundle('it', 'translation', it);

export { i18n };
