export * from './callables';
export * from './notification';
export * from './settings';
