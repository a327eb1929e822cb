import type { Locale } from '@cortile/domain';
import type { UnreadEvent } from './unreadEvents';

const SECTIONS = [
  { category: 'messages', path: '/chats' },
  { category: 'offers', path: '/notifications' },
] as const;

const TEXTS = {
  en: {
    messages: { subject: 'You have unread messages on Cortile', heading: 'Unread messages from:' },
    offers: { subject: 'You have news about offers on Cortile', heading: 'News about offers on:' },
    action: 'Open in Cortile:',
  },
  it: {
    messages: { subject: 'Hai messaggi da leggere su Cortile', heading: 'Messaggi non letti di:' },
    offers: {
      subject: 'Hai novità sulle offerte su Cortile',
      heading: 'Novità sulle offerte per:',
    },
    action: 'Apri in Cortile:',
  },
} satisfies Record<Locale, unknown>;

/** `subjectCategory` picks the subject, which holds no user's text. */
export function buildReminderMail(
  locale: Locale,
  webUrl: string,
  subjectCategory: UnreadEvent['category'],
  events: readonly UnreadEvent[],
) {
  const texts = TEXTS[locale];
  const sections = SECTIONS.flatMap(({ category, path }) => {
    const lines = new Set(
      events.filter((event) => event.category === category).map(({ label }) => `• ${label}`),
    );
    if (lines.size === 0) return [];
    return [texts[category].heading, ...lines, `${texts.action} ${webUrl}${path}`].join('\n');
  });
  return { subject: texts[subjectCategory].subject, text: sections.join('\n\n') };
}
