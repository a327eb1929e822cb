export * from './callables';
export * from './post';
export * from './postContent';
