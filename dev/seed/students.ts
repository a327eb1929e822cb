import { DAY_MS } from '@cortile/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { TEST_LOGINS } from '../testLogins';
import { createAccount, type AccountFields } from './accounts';
import { drawPortrait } from './illustrations/portrait';
import { uploadIllustration } from './illustrations/uploadIllustration';

const CASSINO = { city: 'cassino', universityId: 'unicas' } as const;

const STUDENTS: AccountFields[] = [
  ...TEST_LOGINS.map(({ account }) => account),
  { id: 'luca', displayName: 'Luca Ferri', verified: true },
  { id: 'sofia', displayName: 'Sofia', universityId: 'roma-tre', verified: true },
  { id: 'niccolo', displayName: 'Niccolò', universityId: 'tor-vergata', verified: true },
  { id: 'ines', displayName: 'Inés Romero', universityId: 'luiss' },
  { id: 'yasmin', displayName: 'Yasmin', verified: true },
  { id: 'arjun', displayName: 'Arjun Nair', ...CASSINO, verified: true },
  { id: 'chiara', displayName: 'Chiara', ...CASSINO, verified: true },
  { id: 'davide', displayName: 'Davide', ...CASSINO },
];

export async function seedStudents(db: Firestore): Promise<void> {
  await Promise.all(
    STUDENTS.map(async (student, index) => {
      const avatarUrl =
        index % 3 === 0
          ? null
          : await uploadIllustration(`public/${student.id}/avatar.jpg`, drawPortrait(index));
      const createdAt = Date.now() - (3 + index * 37) * DAY_MS;
      await createAccount(db, { ...student, avatarUrl, createdAt });
    }),
  );
}
