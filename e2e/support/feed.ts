import { expect } from '@playwright/test';
import { db } from '../../dev/backend/admin';
import { buildPostDocument } from '../../dev/seed/builders/post';
import { getCodeField } from './auth';
import { uploadPublicPhoto } from './media';
import { getButton, getField } from './page';

/** Stores a post, a Vibe unless `fields.kind` says otherwise, and resolves to its id. */
export async function seedPost(authorId, fields = {}) {
  const photos = (fields.kind ?? 'vibe') === 'vibe' ? [await uploadPublicPhoto(authorId)] : [];
  return (await db.collection('posts').add(buildPostDocument(authorId, { photos, ...fields }))).id;
}

export function getFlashTile(page, text) {
  return page.getByRole('region', { name: 'Flash' }).getByRole('link', { name: text });
}

export async function submitUniversityEmail(page, email) {
  await getField(page, 'University email').fill(email);
  await getButton(page, 'Send code').click();
}

export async function requestUniversityCode(page, email) {
  await submitUniversityEmail(page, email);
  await expect(getCodeField(page)).toBeVisible();
}
