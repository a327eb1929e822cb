import { buildReportTarget, type Post } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { usePostMenuActions } from '../../hooks/feed/useContentMenus';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { useProfile } from '../../hooks/profile/useProfile';
import { Avatar } from '../profile/Avatar';
import { ProfileLink } from '../profile/ProfileLink';
import { UserName } from '../profile/UserName';
import { Column, Row } from '../ui/Flex';
import { MenuButton } from '../ui/MenuButton';
import { RelativeTime } from './RelativeTime';

type Props = Readonly<{ post: Post; onDeleted?: () => void }>;

export function PostHeader({ post, onDeleted }: Props) {
  const { t } = useTranslation();
  const author = useProfile(post.authorId);
  const menuActions = [
    ...usePostMenuActions(post, onDeleted),
    ...useSafetyActions(buildReportTarget('post', post.id, post.authorId)),
  ];
  return (
    <Row gap={12}>
      <Column grow>
        <ProfileLink userId={post.authorId}>
          <Avatar profile={author} size={40} />
          <Column grow>
            <UserName profile={author} />
            <RelativeTime createdAt={post.createdAt} expiresAt={post.expiresAt} />
          </Column>
        </ProfileLink>
      </Column>
      <MenuButton variant="plain" label={t('feed.postOptions')} actions={menuActions} />
    </Row>
  );
}
