import { decodeIssue } from '@cortile/domain/common';
import { i18n } from '../locales/signedOutI18n';
import { toAppError } from './toAppError';

function formatDelay(seconds: number): string {
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? i18n.t('duration.minutes', { count: minutes })
    : i18n.t('duration.hours', { count: Math.ceil(minutes / 60) });
}

/** The user's text for any thrown value. A `reason` that is a translation key takes precedence. */
export function getErrorMessage(error: unknown): string {
  const { code, details } = toAppError(error);
  if (details.remainingAttempts === 0) return i18n.t('errors.too_many');
  if (details.remainingAttempts) {
    return i18n.t('errors.wrongWithAttempts', { count: details.remainingAttempts });
  }
  const delay = details.retryAfterSeconds && formatDelay(details.retryAfterSeconds);
  const message = delay ? i18n.t('errors.retryAfter', { delay }) : i18n.t(`errors.${code}`);
  return details.reason
    ? i18n.t(details.reason, { defaultValue: message, delay, max: details.maxCount })
    : message;
}

/** Translates a schema's issue. */
export function getIssueMessage(encodedIssue: string | undefined): string | undefined {
  if (!encodedIssue) return undefined;
  const { key, values } = decodeIssue(encodedIssue);
  return i18n.t(key, { defaultValue: i18n.t('validation.invalid'), replace: values });
}
