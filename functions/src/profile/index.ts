export { onUserWritten } from './onUserWritten';
export { saveProfile } from './saveProfile';
