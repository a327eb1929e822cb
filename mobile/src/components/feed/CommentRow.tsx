import { buildReportTarget, type PostComment } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useCommentMenuActions } from '../../hooks/feed/useContentMenus';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { useProfile } from '../../hooks/profile/useProfile';
import { useStyles } from '../../styles/feed/PostThread.styles';
import { Avatar } from '../profile/Avatar';
import { ProfileLink } from '../profile/ProfileLink';
import { UserName } from '../profile/UserName';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { MenuButton } from '../ui/MenuButton';
import { RelativeTime } from './RelativeTime';

export function CommentRow({ comment }: Readonly<{ comment: PostComment }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const author = useProfile(comment.authorId);
  const reportTarget = buildReportTarget('comment', comment.id, comment.authorId, comment.postId);
  const menuActions = [...useCommentMenuActions(comment), ...useSafetyActions(reportTarget)];
  return (
    <Row gap={12} align="flex-start" style={styles.comment}>
      <Avatar profile={author} size={36} />
      <Column grow>
        <ProfileLink userId={comment.authorId} style={styles.commentAuthor}>
          <UserName profile={author} variant="label" />
          <RelativeTime createdAt={comment.createdAt} />
        </ProfileLink>
        <AppText selectable>{comment.text}</AppText>
      </Column>
      <MenuButton variant="plain" label={t('feed.commentOptions')} actions={menuActions} />
    </Row>
  );
}
