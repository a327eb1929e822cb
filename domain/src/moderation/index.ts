export * from './callables';
export * from './decisions';
export * from './moderationCase';
export * from './report';
