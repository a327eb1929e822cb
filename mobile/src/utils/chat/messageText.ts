import type { MessagePreview } from '@cortile/domain';
import { i18n } from '../../locales/i18n';

/** A message's text, or the name of its type when it has none. */
export function getPreviewText({ type, text }: Pick<MessagePreview, 'type' | 'text'>): string {
  return text || i18n.t(`chat.types.${type}`);
}
