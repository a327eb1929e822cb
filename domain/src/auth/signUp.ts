/** A sign-up without Profile setup is erased this long after its latest sign-in. */
export const SIGN_UP_RETENTION_DAYS = 7;
