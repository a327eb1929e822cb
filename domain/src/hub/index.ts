export * from './announcement';
export * from './board';
export * from './callables';
export * from './universityEmail';
