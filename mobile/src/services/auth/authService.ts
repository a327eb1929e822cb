import type { Locale } from '@cortile/domain';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getDependencies } from '../dependencies';
import { callFunction } from '../firebase/callFunction';

export async function requestSignInCode(email: string, locale: Locale): Promise<void> {
  await callFunction('requestSignInCode', { email, locale });
}

export async function signInWithToken(token: string): Promise<void> {
  await signInWithCustomToken(getDependencies().firebase.auth, token);
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { token } = await callFunction('verifySignInCode', { email, code });
  await signInWithToken(token);
}

export function signOutUser(): Promise<void> {
  return signOut(getDependencies().firebase.auth);
}

export function observeUserId(onChange: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getDependencies().firebase.auth, (user) => onChange(user?.uid ?? null));
}
