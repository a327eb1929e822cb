import { isNotificationEnabled } from '@cortile/domain';
import type { Locale, NotificationCategory, User } from '@cortile/domain';
import type { Mail, Services } from '../common/services';
import { buildUnsubscribeUrl } from './unsubscribe';

const UNSUBSCRIBE_TEXTS: Record<Locale, string> = {
  en: 'Don’t want these emails from Cortile? Unsubscribe:',
  it: 'Non vuoi più ricevere queste email da Cortile? Annulla l’iscrizione:',
};

export function acceptsMail(user: User, category: NotificationCategory): boolean {
  return (
    user.status === 'active' &&
    isNotificationEnabled(user, 'email') &&
    isNotificationEnabled(user, category)
  );
}

/** Sends nothing unless the user accepts mail of `category`. Rejects when the mailer fails. */
export async function sendUserMail(
  services: Services,
  user: User,
  category: NotificationCategory,
  { subject, text }: Pick<Mail, 'subject' | 'text'>,
): Promise<void> {
  if (!acceptsMail(user, category)) return;
  const unsubscribeUrl = buildUnsubscribeUrl(services, user.id);
  await services.mailer.send({
    to: user.email,
    subject,
    text: `${text.trimEnd()}\n\n${UNSUBSCRIBE_TEXTS[user.locale]}\n${unsubscribeUrl}\n`,
    headers: { 'Auto-Submitted': 'auto-generated', 'List-Unsubscribe': `<${unsubscribeUrl}>` },
  });
}
