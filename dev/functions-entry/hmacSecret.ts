export const DEV_HMAC_SECRET = 'development-only-hmac-secret';
