export * from './callables';
export * from './notification';
