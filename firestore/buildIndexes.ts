import { chatIndexes } from './indexes/chat';
import { feedIndexes } from './indexes/feed';
import { housingIndexes } from './indexes/housing';
import { hubIndexes } from './indexes/hub';
import { marketIndexes } from './indexes/market';
import { notificationIndexes } from './indexes/notifications';

export function buildIndexes() {
  const definitions = [
    ...chatIndexes,
    ...feedIndexes,
    ...housingIndexes,
    ...hubIndexes,
    ...marketIndexes,
    ...notificationIndexes,
  ];
  return {
    indexes: definitions.filter((definition) => 'fields' in definition),
    fieldOverrides: definitions.filter((definition) => 'fieldPath' in definition),
  };
}
