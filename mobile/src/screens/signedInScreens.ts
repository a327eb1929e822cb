export * from './chat';
export * from './housing';
export * from './profile';
export { SignedInLayout } from './shell/SignedInLayout';
export { TabsLayout } from './shell/TabsLayout';
