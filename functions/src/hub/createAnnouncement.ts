import { AppError, getDefaultBoard } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { publishPost } from '../feed/publishPost';

export const createAnnouncement = defineCallable(
  'createAnnouncement',
  async (services, { postId, universityId, text }, caller) => {
    if (caller.role !== 'moderator') {
      throw new AppError('not_allowed', `Role ${caller.role} cannot post an announcement.`);
    }
    if (!(await services.db.doc(`universities/${universityId}`).get()).exists) {
      throw new AppError('invalid_input', `Unknown universityId ${universityId}.`);
    }
    const board = getDefaultBoard(universityId, 'announcements');
    await publishPost(services, postId, caller.id, { kind: 'hub', board, text, photos: [] });
  },
);
