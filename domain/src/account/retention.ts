/**
 * A deletion is repeated daily for this long. Triggers are retried for up to a day, and a signed
 * upload URL stays valid after the account is gone, so either can write after the first run.
 */
export const DELETION_REPEAT_DAYS = 2;

export const EXPORT_LINK_LIFETIME_HOURS = 24;
