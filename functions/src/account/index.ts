export { deleteAccount } from './deleteAccount';
export { onAccountDeletionCreated } from './deletionJob';
export { exportAccountData } from './exportAccountData';
