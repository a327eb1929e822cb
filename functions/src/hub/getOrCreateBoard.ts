import { AppError, getHubUniversityId } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { consumeRateLimit } from '../common/rateLimit';
import { ensureBoard } from './ensureBoard';

export const getOrCreateBoard = defineCallable(
  'getOrCreateBoard',
  async (services, { name }, caller) => {
    const universityId = getHubUniversityId(caller);
    if (!universityId) throw new AppError('not_allowed', 'The caller is not verified.');
    await consumeRateLimit(services, 'boards', caller.id);
    return { boardId: (await ensureBoard(services.db, universityId, name)).id };
  },
);
