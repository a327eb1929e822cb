export * from './callables';
export * from './item';
export * from './itemForm';
export * from './offer';
export * from './search';
export * from './transitions';
