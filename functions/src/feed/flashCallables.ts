import { assertWithinRateLimit } from '@cortile/domain';
import { defineCallable } from '../common/defineCallable';
import { publishPost } from './publishPost';

/** A callable, because a client cannot derive `expiresAt` from a server timestamp. */
export const createFlash = defineCallable(
  'createFlash',
  (services, { postId, ...content }, caller) => {
    assertWithinRateLimit(caller, 'posts', services.clock.now());
    return publishPost(services, postId, caller.id, { ...content, kind: 'flash', board: null });
  },
);

export const getServerTime = defineCallable('getServerTime', ({ clock }) =>
  Promise.resolve({ now: clock.now() }),
);
