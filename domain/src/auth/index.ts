export * from './callables';
export * from './email';
export * from './signUp';
export * from './verificationCode';
