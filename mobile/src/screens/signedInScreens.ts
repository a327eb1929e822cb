export * from './chat';
export * from './feed';
export * from './housing';
export * from './hub';
export * from './market';
export * from './notifications';
export * from './profile';
export { SignedInLayout } from './shell/SignedInLayout';
export { TabsLayout } from './shell/TabsLayout';
