export * from './areas';
export * from './costs';
export * from './filters';
export * from './listing';
export * from './listingForm';
export * from './rentStatistics';
export * from './staleness';
