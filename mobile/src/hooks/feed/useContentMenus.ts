import type { Post, PostComment } from '@cortile/domain';
import { useQueryClient } from '@tanstack/react-query';
import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { deleteComment } from '../../services/feed/commentService';
import { deletePost } from '../../services/feed/postWrites';
import { requestConfirmation } from '../../stores/confirmationStore';
import type { MenuAction } from '../../types/ui';
import { showErrorToast, showToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { useShareActions } from '../useShareActions';
import { removeCachedPost } from './postCache';

/** Empty unless the user is the author. */
function useDeleteActions(
  contentType: 'post' | 'comment',
  authorId: string,
  deleteContent: () => Promise<void>,
): MenuAction[] {
  const { t } = useTranslation();
  const isAuthor = authorId === useUserId();

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t(`feed.deletion.${contentType}.title`),
      message: t(`feed.deletion.${contentType}.message`),
      confirmLabel: t('common.delete'),
    });
    if (!isConfirmed) return;
    await deleteContent();
    showToast(t(`feed.deletion.${contentType}.done`));
  }

  const onPress = () => confirmDeletion().catch(showErrorToast);
  return isAuthor ? [{ icon: 'trash-outline', label: t('common.delete'), onPress }] : [];
}

export function usePostShareActions(post: Post): MenuAction[] {
  const { t } = useTranslation();
  const path = post.kind === 'hub' ? `/posts/hub/${post.id}` : `/posts/${post.id}`;
  // The post's text is left out: it would outlive a Flash, and leave the hub.
  return useShareActions(path, t('feed.shareText'));
}

export function usePostMenuActions(post: Post, onDeleted?: () => void): MenuAction[] {
  const queryClient = useQueryClient();
  const deleteActions = useDeleteActions('post', post.authorId, async () => {
    await deletePost(post.id);
    removeCachedPost(queryClient, post.id);
    onDeleted?.();
  });
  return [...usePostShareActions(post), ...deleteActions];
}

export function useCommentMenuActions(comment: PostComment): MenuAction[] {
  const { t } = useTranslation();
  const copyAction: MenuAction = {
    icon: 'copy-outline',
    label: t('feed.copyText'),
    onPress: () =>
      setStringAsync(comment.text).then(() => showToast(t('feed.textCopied')), showErrorToast),
  };
  return [
    copyAction,
    ...useDeleteActions('comment', comment.authorId, () => deleteComment(comment)),
  ];
}
