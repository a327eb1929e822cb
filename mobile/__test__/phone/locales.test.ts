import { en } from '../../src/locales/en';
import { i18n } from '../../src/locales/i18n';
import { it as italian } from '../../src/locales/it';

function listPlaceholders(resource) {
  if (typeof resource === 'string') return [...new Set(resource.match(/{{\w+/g))].sort();
  return Object.fromEntries(
    Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
  );
}

test('every Italian text has the placeholders of its English text', () => {
  expect(listPlaceholders(italian)).toEqual(listPlaceholders(en));
});

test.each(['<img src=x>', '{{title}}', '$t(common.save)', '$&', 'line\nbreak'])(
  'the value %j is interpolated literally',
  (title) => {
    expect(i18n.t('housing.deleteMessage', { title })).toContain(`“${title}”`);
  },
);
