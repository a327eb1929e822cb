import type { Post, PostComment } from '@cortile/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { useComments } from '../../hooks/feed/useComments';
import { useStyles } from '../../styles/feed/PostThread.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column } from '../ui/Flex';
import { QueryFallback } from '../ui/QueryFallback';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { CommentComposer } from './CommentComposer';
import { CommentRow } from './CommentRow';
import { PostCard } from './PostCard';

function renderComment({ item }: { item: PostComment }) {
  return <CommentRow comment={item} />;
}

/** A post with its comments. */
export function PostThread({ post }: Readonly<{ post: Post }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const comments = useComments(post.id);
  const listRef = useRef<FlashListRef<PostComment>>(null);
  const inputRef = useRef<TextInput>(null);
  const [sentCommentId, setSentCommentId] = useState<string>();

  // The write's response and the listener's snapshot arrive in either order.
  const listedSentId = comments.data?.find(({ id }) => id === sentCommentId)?.id;
  useEffect(() => {
    if (listedSentId) listRef.current?.scrollToEnd({ animated: true });
  }, [listedSentId]);

  const header = (
    <Column gap={16} style={styles.header}>
      <PostCard post={post} detail={{ onCommentPress: () => inputRef.current?.focus() }} />
      <AppText role="heading" aria-level={2} variant="cardTitle">
        {t('feed.comments')}
      </AppText>
      {(comments.hasNextPage || comments.isFetchingNextPage) && (
        <Button
          variant="text"
          label={t('feed.earlierComments')}
          isLoading={comments.isFetchingNextPage}
          onPress={comments.fetchNextPage}
        />
      )}
    </Column>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title={post.isAnnouncement ? t('hub.announcement') : t(`feed.kinds.${post.kind}`)}
        />
      }
      footer={
        post.status === 'visible' && (
          <CommentComposer postId={post.id} inputRef={inputRef} onSent={setSentCommentId} />
        )
      }
    >
      <View style={styles.thread}>
        <FlashList
          ref={listRef}
          data={comments.data}
          renderItem={renderComment}
          keyExtractor={(comment) => comment.id}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          ListHeaderComponent={header}
          ListEmptyComponent={
            comments.data ? (
              <AppText color="textMuted">{t('feed.noComments')}</AppText>
            ) : (
              <QueryFallback query={comments} skeletonHeights={[48, 48]} />
            )
          }
        />
      </View>
    </Screen>
  );
}
