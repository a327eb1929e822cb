import { AppError, getHubUniversityId } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { ensureBoard } from './ensureBoard';

export const getOrCreateBoard = defineCallable(
  'getOrCreateBoard',
  async ({ db }, { name }, caller) => {
    const universityId = getHubUniversityId(caller);
    if (!universityId) throw new AppError('not_allowed', 'The caller is not verified.');
    return { boardId: (await ensureBoard(db, universityId, name)).id };
  },
);
