import type { User } from '@cortile/domain';

type TestLogin = {
  label: string;
  account: Partial<User> & Pick<User, 'id' | 'displayName' | 'email'>;
};

export const TEST_LOGINS: readonly TestLogin[] = [
  {
    label: 'Unverified student',
    account: { id: 'marco', displayName: 'Marco', email: 'marco@cortile.test' },
  },
  {
    label: 'Verified student',
    account: { id: 'giulia', displayName: 'Giulia', email: 'giulia@cortile.test', verified: true },
  },
  {
    label: 'Moderator',
    account: {
      id: 'elena',
      displayName: 'Elena',
      email: 'elena@cortile.test',
      role: 'moderator',
      universityId: null,
    },
  },
];
