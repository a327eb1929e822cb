import { callFunction } from '../firebase/callFunction';

export function blockUser(userId: string) {
  return callFunction('blockUser', { userId });
}

export function unblockUser(userId: string) {
  return callFunction('unblockUser', { userId });
}
