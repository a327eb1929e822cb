import { DAY_MS, FLASH_LIFETIME_MS, HOUR_MS, MINUTE_MS } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { formatShortDate } from '../format';

export function formatAge(createdAt: number, now: number): string {
  const ageMs = now - createdAt;
  if (ageMs < MINUTE_MS) return i18n.t('feed.justNow');
  if (ageMs < HOUR_MS) return i18n.t('feed.minutesAgo', { minutes: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('feed.hoursAgo', { hours: Math.floor(ageMs / HOUR_MS) });
  return formatShortDate(new Date(createdAt));
}

export function formatTimeLeft(expiresAt: number, now: number): string {
  // `now` advances once a minute, so it can be earlier than a new Flash.
  const minutes = Math.ceil(Math.min(expiresAt - now, FLASH_LIFETIME_MS) / MINUTE_MS);
  return minutes < 60
    ? i18n.t('feed.minutesLeft', { minutes })
    : i18n.t('feed.hoursLeft', { hours: Math.floor(minutes / 60) });
}
