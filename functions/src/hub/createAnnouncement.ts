import { AppError, getDefaultBoard } from '@cortile/domain';
import { defineModeratorCallable } from '../common/defineCallable';
import { publishPost } from '../feed/publishPost';

export const createAnnouncement = defineModeratorCallable(
  'createAnnouncement',
  async (services, { postId, universityId, text }, caller) => {
    if (!(await services.db.doc(`universities/${universityId}`).get()).exists) {
      throw new AppError('invalid_input', `Unknown universityId ${universityId}.`);
    }
    const board = getDefaultBoard(universityId, 'announcements');
    await publishPost(services, postId, caller.id, { kind: 'hub', board, text, photos: [] });
  },
);
