import { FLASH_LIFETIME_MS, MINUTE_MS } from '@cortile/domain';
import { i18n } from '../../locales/i18n';

export function formatTimeLeft(expiresAt: number, now: number): string {
  // `now` advances once a minute, so it can be earlier than a new Flash.
  const minutes = Math.ceil(Math.min(expiresAt - now, FLASH_LIFETIME_MS) / MINUTE_MS);
  return minutes < 60
    ? i18n.t('feed.minutesLeft', { minutes })
    : i18n.t('feed.hoursLeft', { hours: Math.floor(minutes / 60) });
}
