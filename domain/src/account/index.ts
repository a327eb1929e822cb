export * from './callables';
export * from './retention';
