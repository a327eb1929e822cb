import { AppError, parseMediaKey, toRecordOrNull } from '@cortile/domain';
import type { Conversation, MediaAudience, ParsedMediaKey, User } from '@cortile/domain';
import type { Services } from '../common/services';

export function requireMediaKey(key: string): ParsedMediaKey {
  const media = parseMediaKey(key);
  if (!media) throw new AppError('invalid_input', 'Parameter key is not a valid media key.');
  return media;
}

export function assertMediaOwner(media: ParsedMediaKey, callerId: string): void {
  if (media.ownerId !== callerId) {
    throw new AppError('not_allowed', "The media key is not under the caller's uid.");
  }
}

async function isInAudience({ db }: Services, audience: MediaAudience, user: User | null) {
  if (audience.scope === 'public') return true;
  if (!user) return false;
  if (audience.scope === 'hubs') {
    return user.role === 'moderator' || (user.verified && user.universityId === audience.scopeId);
  }
  const snapshot = await db.doc(`conversations/${audience.scopeId}`).get();
  return toRecordOrNull<Conversation>(snapshot)?.memberIds.includes(user.id) ?? false;
}

/** `user` is null during Profile setup. */
export async function assertInAudience(
  services: Services,
  audience: MediaAudience,
  user: User | null,
): Promise<void> {
  if (!(await isInAudience(services, audience, user))) {
    throw new AppError('not_allowed', `The caller has no access to this ${audience.scope} key.`);
  }
}
