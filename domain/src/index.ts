// Metro bundles and evaluates all of these, so the app's signed-out code imports single features,
// such as `@cortile/domain/auth`, which package.json lists.
export * from './account';
export * from './auth';
export * from './callables';
export * from './chat';
export * from './common';
export * from './feed';
export * from './housing';
export * from './hub';
export * from './market';
export * from './media';
export * from './moderation';
export * from './notifications';
export * from './profile';
export * from './saved';
export * from './scams';
