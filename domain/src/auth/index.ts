export * from './callables';
export * from './email';
export * from './verificationCode';
