export * from './auth';
export * from './callables';
export * from './chat';
export * from './common';
export * from './housing';
export * from './media';
export * from './profile';
