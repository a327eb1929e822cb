export * from './areas';
export * from './filters';
export * from './listing';
export * from './listingForm';
