import type { CallableRequest, Locale, Profile, University, User } from '@cortile/domain';
import { orderBy, query } from 'firebase/firestore';
import { callFunction } from '../firebase/callFunction';
import {
  getCollectionReference,
  getDocumentReference,
  updateDocument,
} from '../firebase/firestore';
import { fetchRecord, fetchRecords, observeRecord } from '../firebase/queries';

export function observeUser(userId: string) {
  return observeRecord<User>(getDocumentReference('users', userId));
}

/** Resolves to null for a deleted user. */
export function fetchProfile(userId: string) {
  return fetchRecord<Profile>(getDocumentReference('profiles', userId));
}

export function fetchUniversity(universityId: string) {
  return fetchRecord<University>(getDocumentReference('universities', universityId));
}

export function fetchUniversities() {
  return fetchRecords<University>(query(getCollectionReference('universities'), orderBy('name')));
}

export async function saveProfile(profile: CallableRequest<'saveProfile'>): Promise<void> {
  await callFunction('saveProfile', profile);
}

export function saveLocale(userId: string, locale: Locale) {
  return updateDocument(getDocumentReference('users', userId), { locale });
}
