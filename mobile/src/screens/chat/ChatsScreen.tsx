import type { Conversation } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ConversationRow } from '../../components/chat/ConversationRow';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { TabHeader } from '../../components/ui/TabHeader';
import { useConversations } from '../../hooks/chat/useConversations';

function renderConversation(conversation: Conversation) {
  return <ConversationRow conversation={conversation} />;
}

export function ChatsScreen() {
  const { t } = useTranslation();
  const conversations = useConversations();
  return (
    <Screen header={<TabHeader title={t('tabs.chats')} />}>
      <PagedList
        list={conversations}
        renderRow={renderConversation}
        rowHeight={84}
        emptyState={{
          icon: 'chatbubbles-outline',
          title: t('chat.emptyTitle'),
          message: t('chat.emptyMessage'),
          action: { label: t('chat.browseHousing'), onPress: () => router.navigate('/') },
        }}
      />
    </Screen>
  );
}
