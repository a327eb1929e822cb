import '../locales/i18n';

export * from './account';
export * from './chat';
export * from './feed';
export * from './housing';
export * from './hub';
export * from './market';
export * from './moderation';
export * from './notifications';
export * from './profile';
export * from './saved';
export { SignedInLayout } from './shell/SignedInLayout';
export { TabsLayout } from './shell/TabsLayout';
