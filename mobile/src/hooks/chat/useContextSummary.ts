import { buildConversationContext, type Conversation } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { observeContextRecord } from '../../services/chat/conversationService';
import { formatCents } from '../../utils/format';
import { useLiveQuery } from '../useLiveQuery';

/** The linked listing or item as it is now, or the conversation's snapshot once it is gone. */
export function useContextSummary(conversation: Conversation) {
  const { t } = useTranslation();
  const { contextType, contextId } = conversation;
  const { data: record } = useLiveQuery(
    ['conversationContext', contextType, contextId],
    observeContextRecord(conversation),
  );
  const context = record ? buildConversationContext(record) : conversation.context;
  if (!context) return null;

  const isListing = contextType === 'listing';
  const status = record === null ? 'deleted' : record?.status;
  const price = context.priceCents === 0 ? t('chat.free') : formatCents(context.priceCents);
  const facts = [isListing ? `${price} ${t('housing.perMonth')}` : price];
  if (record && 'type' in record) facts.push(t(`housing.types.${record.type}`));
  const isGone = status === 'deleted';
  const isOpen = status === undefined || status === 'active' || status === 'available';
  return {
    ownerId: record?.ownerId,
    title: context.title,
    description: facts.join(' · '),
    icon: isListing ? ('home-outline' as const) : ('pricetag-outline' as const),
    // A deleted record's files are removed with it.
    photo: isGone ? null : context.photo,
    path: isGone ? null : `/${isListing ? 'listings' : 'items'}/${contextId}`,
    statusTag: isOpen
      ? null
      : ({
          label: t(`chat.contextStatuses.${status}`),
          variant: status === 'reserved' ? 'highlight' : 'neutral',
        } as const),
  };
}
