import { chatIndexes } from './indexes/chat';
import { housingIndexes } from './indexes/housing';

export function buildIndexes() {
  const definitions = [...chatIndexes, ...housingIndexes];
  return {
    indexes: definitions.filter((definition) => 'fields' in definition),
    fieldOverrides: definitions.filter((definition) => 'fieldPath' in definition),
  };
}
