import type { ExportCursor, ExportPage, ExportSections } from '@cortile/domain';
import { signOutUser } from '../auth/authService';
import { callFunction } from '../firebase/callFunction';

export async function deleteAccount(confirmation: string): Promise<void> {
  await callFunction('deleteAccount', { confirmation });
  await signOutUser();
}

export async function fetchAccountData(): Promise<ExportSections> {
  const sections: ExportSections = {};
  let cursor: ExportCursor | null = null;
  do {
    const page: ExportPage = await callFunction('exportAccountData', { cursor });
    for (const [name, records] of Object.entries(page.sections)) {
      (sections[name] ??= []).push(...records);
    }
    cursor = page.nextCursor;
  } while (cursor);
  return sections;
}
