export * from './callables';
export * from './profileForm';
export * from './user';
