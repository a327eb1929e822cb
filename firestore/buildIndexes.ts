import { accountIndexes } from './indexes/account';
import { chatIndexes } from './indexes/chat';
import { feedIndexes } from './indexes/feed';
import { housingIndexes } from './indexes/housing';
import { hubIndexes } from './indexes/hub';
import { marketIndexes } from './indexes/market';
import { moderationIndexes } from './indexes/moderation';
import { notificationIndexes } from './indexes/notifications';
import { savedIndexes } from './indexes/saved';

export function buildIndexes() {
  const definitions = [
    ...accountIndexes,
    ...chatIndexes,
    ...feedIndexes,
    ...housingIndexes,
    ...hubIndexes,
    ...marketIndexes,
    ...moderationIndexes,
    ...notificationIndexes,
    ...savedIndexes,
  ];
  return {
    indexes: definitions.filter((definition) => 'fields' in definition),
    fieldOverrides: definitions.filter((definition) => 'fieldPath' in definition),
  };
}
