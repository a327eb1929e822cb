export { onListingWritten } from './onListingWritten';
