export * from './callables';
export * from './mediaKey';
export * from './mediaStore';
export * from './photos';
export * from './videoContainer';
