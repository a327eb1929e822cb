import { buildContentPreview } from '@cortile/domain';
import { i18n } from '../../../src/locales/i18n';
import { toMessageAlert } from '../../../src/utils/notifications/notificationContent';

const QUESTION = { type: 'preset', presetId: 'availability' };

test.each([
  ['en', QUESTION, 'Is it still available?'],
  ['it', QUESTION, 'È ancora disponibile?'],
  ['it', { type: 'response', decision: 'accepted' }, 'Incontro accettato'],
])('in %s, the notification for %j reads "%s"', async (language, content, expected) => {
  await i18n.changeLanguage(language);
  expect(toMessageAlert({ lastMessage: buildContentPreview(content) }).body).toBe(expected);
});
