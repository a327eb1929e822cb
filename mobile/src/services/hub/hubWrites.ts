import type { CallableRequest } from '@cortile/domain';
import { callFunction } from '../firebase/callFunction';

export function requestUniversityCode(email: string) {
  return callFunction('requestUniversityCode', { email });
}

export function verifyUniversityEmail(email: string, code: string) {
  return callFunction('verifyUniversityEmail', { email, code });
}

export function getOrCreateBoard(name: string) {
  return callFunction('getOrCreateBoard', { name });
}

export function createAnnouncement(announcement: CallableRequest<'createAnnouncement'>) {
  return callFunction('createAnnouncement', announcement);
}
