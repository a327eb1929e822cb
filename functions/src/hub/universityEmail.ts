import { AppError, createUniversityEmailSchema, toRecordOrNull } from '@cortile/domain';
import type { University, User } from '@cortile/domain';
import * as v from 'valibot';
import { getEmailIndexReference, type EmailIndexEntry } from '../auth/emailIndex';
import { consumeCode, sendCode } from '../auth/verificationCodes';
import { defineCallable } from '../common/defineCallable';
import type { Services } from '../common/services';
import { writeUser } from '../profile/writeUser';

async function assertUniversityEmail({ db }: Services, { universityId }: User, email: string) {
  const university = universityId
    ? toRecordOrNull<University>(await db.doc(`universities/${universityId}`).get())
    : null;
  if (!v.is(createUniversityEmailSchema(university?.emailDomains ?? []), email)) {
    throw new AppError(
      'invalid_input',
      `Parameter email is not an address of universityId ${universityId}.`,
    );
  }
}

function attachVerifiedEmail(services: Services, caller: User, email: string): Promise<void> {
  const { db } = services;
  const indexReference = getEmailIndexReference(services, 'university', email);
  return db.runTransaction(async (transaction) => {
    const user = toRecordOrNull<User>(await transaction.get(db.doc(`users/${caller.id}`)));
    if (user?.status !== 'active' || user.universityId !== caller.universityId) {
      throw new AppError('conflict', 'The status or universityId changed during verification.');
    }
    const entry = toRecordOrNull<EmailIndexEntry>(await transaction.get(indexReference));
    if (entry && entry.userId !== user.id) {
      throw new AppError('conflict', 'Parameter email already verifies another account.', {
        reason: 'hub.errors.emailInUse',
      });
    }
    if (user.verifiedEmail && user.verifiedEmail !== email) {
      transaction.delete(getEmailIndexReference(services, 'university', user.verifiedEmail));
    }
    transaction.set(indexReference, { purpose: 'university', email, userId: user.id });
    writeUser(db, transaction, { ...user, verified: true, verifiedEmail: email });
  });
}

/** Never checks whether the address is in use: only the holder of its mailbox may learn that. */
export const requestUniversityCode = defineCallable(
  'requestUniversityCode',
  async (services, { email }, caller) => {
    await assertUniversityEmail(services, caller, email);
    await sendCode(services, { purpose: 'university', email, userId: caller.id }, caller.locale);
  },
);

export const verifyUniversityEmail = defineCallable(
  'verifyUniversityEmail',
  async (services, { email, code }, caller) => {
    await assertUniversityEmail(services, caller, email);
    await consumeCode(services, { purpose: 'university', email, userId: caller.id }, code);
    await attachVerifiedEmail(services, caller, email);
  },
);
