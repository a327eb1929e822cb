import type { Conversation } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useThread } from '../../hooks/chat/useThread';
import { useStyles } from '../../styles/chat/MessageList.styles';
import { EmptyState } from '../ui/EmptyState';
import { QueryFallback } from '../ui/QueryFallback';
import { MessageList } from './MessageList';
import { SuggestionBar } from './SuggestionBar';

export function ThreadMessages({ conversation }: Readonly<{ conversation: Conversation }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const thread = useThread(conversation);
  const placeholder = (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {thread.data ? (
        <EmptyState
          icon="chatbubble-ellipses-outline"
          title={t('chat.noMessages')}
          message={t('chat.firstMessageHint')}
        />
      ) : (
        <QueryFallback query={thread} skeletonHeights={[56, 56, 56]} />
      )}
    </ScrollView>
  );
  return (
    <>
      {thread.data?.length ? <MessageList thread={thread} /> : placeholder}
      {thread.data && <SuggestionBar messages={thread.data} />}
    </>
  );
}
