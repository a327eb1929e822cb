import type { User } from '@cortile/domain';
import { defineWriteTrigger } from '../common/defineTrigger';
import { syncRecordMedia } from '../media/recordMedia';

export const onUserWritten = defineWriteTrigger<User>('users/{userId}', (services, change) =>
  syncRecordMedia(services, change, (user) => (user.avatarUrl ? [user.avatarUrl] : [])),
);
