export * from './favorites';
export * from './savedSearch';
export * from './searchMatchers';
