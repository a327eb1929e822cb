import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useBatchedHistory } from '../../hooks/chat/useBatchedHistory';
import { useEndAnchor } from '../../hooks/chat/useEndAnchor';
import { useStyles } from '../../styles/chat/MessageList.styles';
import type { ThreadRow } from '../../types/chat';
import type { ListState } from '../../types/data';
import { formatDay } from '../../utils/chat/messageText';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { MessageBubble } from './MessageBubble';
import { MessageOverlay, type MessageSelection } from './MessageOverlay';

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const getRowKey = (row: ThreadRow) => row.id;
const getRowType = (row: ThreadRow) => row.content.type;

// Every change to the thread rebuilds all of its rows, so they are compared by value.
const MemoizedBubble = memo(
  MessageBubble,
  (previous, next) => replaceEqualDeep(previous, next) === previous,
);

export function MessageList({ thread }: Readonly<{ thread: ListState<ThreadRow> }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const list = useBatchedHistory(thread);
  const listRef = useRef<FlashListRef<ThreadRow>>(null);
  const [selection, setSelection] = useState<MessageSelection>();
  const selectedMessage = selection && thread.data?.find(({ id }) => id === selection.messageId);

  // Sending returns to the newest message; receiving leaves a reader where they are.
  const lastMessage = thread.data?.at(-1);
  const queuedId = ['sending', 'waiting'].includes(lastMessage?.status ?? '') && lastMessage?.id;
  useEffect(() => {
    if (queuedId) listRef.current?.scrollToEnd({ animated: false });
  }, [queuedId]);

  const { handleScroll, handleLayout } = useEndAnchor(() =>
    listRef.current?.scrollToEnd({ animated: false }),
  );

  const renderRow = useCallback(
    ({ item }: { item: ThreadRow }) => (
      <>
        {item.startsDay && (
          <AppText variant="caption" color="textMuted" align="center" style={styles.day}>
            {formatDay(item.createdAt)}
          </AppText>
        )}
        <MemoizedBubble message={item} onSelect={setSelection} />
      </>
    ),
    [styles],
  );

  return (
    <Column grow onLayout={handleLayout}>
      <FlashList
        ref={listRef}
        data={list.data}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        onScroll={handleScroll}
        onStartReached={list.fetchNextPage}
        onStartReachedThreshold={0.3}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {list.hasNextPage && (
              <Button
                variant="text"
                label={t('chat.loadEarlier')}
                isLoading={list.isFetchingNextPage}
                onPress={list.fetchNextPage}
              />
            )}
          </View>
        }
      />
      {selectedMessage && (
        <MessageOverlay
          message={selectedMessage}
          view={selection.view}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Column>
  );
}
