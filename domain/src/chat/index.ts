export * from './callables';
export * from './conversation';
export * from './message';
