import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { GRID_BREAKPOINT, GRID_MAX_WIDTH } from '../../styles/theme';
import { useStyles } from '../../styles/ui/PagedList.styles';
import type { ListState } from '../../types/data';
import { getErrorMessage } from '../../utils/messages';
import { Button } from './Button';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { Notice } from './Notice';
import { QueryFallback } from './QueryFallback';

type Props<Row> = Readonly<{
  list: ListState<Row>;
  /** Define it outside the component, so that rows do not re-render with the screen. */
  renderRow: (row: Row) => ReactElement;
  emptyState: EmptyStateProps;
  /** The height of a skeleton row. */
  rowHeight: number;
  /** Makes the list a grid with this many columns on a phone, and more on wider screens. */
  gridColumnCount?: number;
  header?: ReactElement;
  /** Scrolls to the top when it changes. Unlike `key`, it keeps the rows and their images mounted. */
  scrollResetKey?: string;
}>;

// Rows added at the top by a refresh must come into view, not stay above it.
const SCROLL_ANCHORING = { disabled: true };

// FlashList's default on phones. With its web default of 500, a new page renders eight cards at once.
const DRAW_DISTANCE = 250;

const getRowKey = (row: { id: string }) => row.id;

export function PagedList<Row extends { id: string }>(props: Props<Row>) {
  const { list, renderRow, emptyState, rowHeight, gridColumnCount, header, scrollResetKey } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  const extraColumnCount = Number(width >= GRID_BREAKPOINT) + Number(width >= GRID_MAX_WIDTH);
  const renderItem = useCallback(
    ({ item }: { item: Row }) => <View style={styles.cell}>{renderRow(item)}</View>,
    [renderRow, styles],
  );

  async function handleRefresh() {
    setIsRefreshing(true);
    await list.refetch();
    setIsRefreshing(false);
  }

  function renderEmptyList() {
    if (!list.data)
      return <QueryFallback query={list} skeletonHeights={[rowHeight, rowHeight, rowHeight]} />;
    return list.hasNextPage ? null : <EmptyState {...emptyState} />;
  }

  return (
    <View style={[styles.container, !!gridColumnCount && styles.wide]}>
      <FlashList
        ref={listRef}
        data={list.data}
        renderItem={renderItem}
        keyExtractor={getRowKey}
        numColumns={gridColumnCount ? gridColumnCount + extraColumnCount : 1}
        drawDistance={DRAW_DISTANCE}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        refreshing={isRefreshing && isOnline}
        onRefresh={() => void handleRefresh()}
        onEndReached={list.error ? undefined : list.fetchNextPage}
        onEndReachedThreshold={0.5}
        ListHeaderComponent={
          <>
            {header && <View style={styles.cell}>{header}</View>}
            {isOnline && list.data && !!list.error && (
              <View style={styles.cell}>
                <Notice
                  icon="alert-circle"
                  title={t('common.refreshFailed')}
                  message={getErrorMessage(list.error)}
                  actions={[{ label: t('common.retry'), onPress: list.refetch }]}
                />
              </View>
            )}
          </>
        }
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={
          isOnline && (list.hasNextPage || list.isFetchingNextPage) ? (
            <Button
              variant="text"
              label={t('common.loadMore')}
              isLoading={list.isFetchingNextPage}
              onPress={list.fetchNextPage}
            />
          ) : null
        }
      />
    </View>
  );
}
