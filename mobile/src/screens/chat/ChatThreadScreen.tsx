import { useTranslation } from 'react-i18next';
import { ChatThread } from '../../components/chat/ChatThread';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { useConversation } from '../../hooks/chat/useConversations';
import { useRouteId } from '../../hooks/useRouteId';

export function ChatThreadScreen() {
  const { t } = useTranslation();
  const query = useConversation(useRouteId());
  if (!query.data)
    return <RecordFallback query={query} title={t('tabs.chats')} goneTitle={t('chat.gone')} />;
  return <ChatThread key={query.data.id} conversation={query.data} />;
}
