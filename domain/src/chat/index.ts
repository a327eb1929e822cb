export * from './calendarFile';
export * from './callables';
export * from './conversation';
export * from './meeting';
export * from './meetingForm';
export * from './message';
export * from './presets';
