import { getOtherMemberId, type Conversation, type Message } from '@cortile/domain';
import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Composer } from '../../components/chat/Composer';
import { ContextCard } from '../../components/chat/ContextCard';
import { MessageBubble } from '../../components/chat/MessageBubble';
import { UserSummary } from '../../components/profile/UserSummary';
import { BackButton } from '../../components/ui/BackButton';
import { Column, Row } from '../../components/ui/Flex';
import { HeaderBar } from '../../components/ui/HeaderBar';
import { QueryFallback } from '../../components/ui/QueryFallback';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { Screen } from '../../components/ui/Screen';
import { useUserId } from '../../hooks/auth/useUserId';
import { useConversation } from '../../hooks/chat/useConversations';
import { useMessages, useReadReceipt } from '../../hooks/chat/useMessages';
import { useRouteId } from '../../hooks/useRouteId';
import { useStyles } from '../../styles/chat/ChatThreadScreen.styles';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function renderMessage({ item }: { item: Message }) {
  return <MessageBubble message={item} />;
}

function ChatThread({ conversation }: Readonly<{ conversation: Conversation }>) {
  const styles = useStyles();
  const otherMemberId = getOtherMemberId(conversation, useUserId());
  const messages = useMessages(conversation.id);
  useReadReceipt(conversation);
  return (
    <Screen
      header={
        <HeaderBar>
          <Row gap={8}>
            <BackButton />
            <Column grow>
              <UserSummary userId={otherMemberId} />
            </Column>
          </Row>
        </HeaderBar>
      }
      footer={<Composer conversationId={conversation.id} />}
    >
      <View style={styles.thread}>
        <ContextCard conversation={conversation} />
        {messages.data ? (
          <FlashList
            data={messages.data}
            renderItem={renderMessage}
            keyExtractor={(message) => message.id}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            onStartReached={messages.fetchNextPage}
            contentContainerStyle={styles.messages}
          />
        ) : (
          <QueryFallback query={messages} skeletonHeights={[56, 56, 56]} />
        )}
      </View>
    </Screen>
  );
}

export function ChatThreadScreen() {
  const { t } = useTranslation();
  const query = useConversation(useRouteId());
  if (!query.data)
    return <RecordFallback query={query} title={t('tabs.chats')} goneTitle={t('chat.gone')} />;
  return <ChatThread conversation={query.data} />;
}
