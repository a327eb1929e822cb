import { commentTextSchema, type PostComment } from '@cortile/domain';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import * as v from 'valibot';
import { createComment, observeLatestComments } from '../../services/feed/commentService';
import { getIssueMessage } from '../../utils/messages';
import { useUserId } from '../auth/useUserId';
import { useIsOnline } from '../useIsOnline';
import { useLeaveGuard } from '../useLeaveGuard';
import { useLiveList } from '../useLiveQuery';
import { useVisibilityFilter } from '../useVisibilityFilter';
import { getCommentsKey, updateCachedPost } from './postCache';

/** The latest comments, oldest first. The next page holds earlier ones. */
export function useComments(postId: string) {
  const queryClient = useQueryClient();
  const isVisible = useVisibilityFilter();
  const list = useLiveList<PostComment>(
    getCommentsKey(postId),
    (maxCount) => (observer) =>
      observeLatestComments(
        postId,
        maxCount,
      )({
        ...observer,
        next(comments) {
          // The post's count waits for a trigger, which may run after this screen has closed.
          if (comments.length < maxCount)
            updateCachedPost(queryClient, postId, { commentCount: comments.length });
          observer.next(comments);
        },
      }),
  );
  const data = useMemo(() => list.data?.filter(isVisible).reverse(), [list.data, isVisible]);
  return { ...list, data };
}

const createDraft = (text: string) => ({ id: randomUUID(), text });

export function useCommentComposer(postId: string, onSent: (commentId: string) => void) {
  const authorId = useUserId();
  const isOnline = useIsOnline();
  // The id changes only with the text, so sending again after a failure cannot add a duplicate.
  const [draft, setDraft] = useState(() => createDraft(''));
  const hasText = draft.text.trim() !== '';
  const result = v.safeParse(commentTextSchema, draft.text);
  useLeaveGuard(hasText);

  const { mutate, isPending } = useMutation({
    mutationFn: createComment,
    onSuccess(_result, comment) {
      const emptyDraft = createDraft('');
      setDraft((latest) => (latest.id === comment.id ? emptyDraft : latest));
      onSent(comment.id);
    },
  });
  const canSend = result.success && isOnline && !isPending;

  return {
    text: draft.text,
    errorMessage: hasText ? getIssueMessage(result.issues?.[0].message) : undefined,
    canSend,
    changeText: (text: string) => setDraft(createDraft(text)),
    sendComment: () => {
      if (canSend) mutate({ id: draft.id, postId, authorId, text: result.output });
    },
  };
}
