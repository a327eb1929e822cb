import { AppError, getHubUniversityId } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { toBoardFields } from './boardFields';
import { deriveBoardId } from './boardId';

export const getOrCreateBoard = defineCallable(
  'getOrCreateBoard',
  async ({ db }, { name }, caller) => {
    const universityId = getHubUniversityId(caller);
    if (!universityId) throw new AppError('not_allowed', 'The caller is not verified.');
    const id = deriveBoardId(universityId, name);
    const reference = db.doc(`boards/${id}`);
    await db.runTransaction(async (transaction) => {
      if ((await transaction.get(reference)).exists) return;
      const fields = toBoardFields({ id, universityId, name, isAnnouncements: false });
      transaction.create(reference, fields);
    });
    return { boardId: id };
  },
);
