import type { Post } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { usePostMenuActions } from '../../hooks/feed/useContentMenus';
import { useProfile } from '../../hooks/profile/useProfile';
import { formatTimeLeft } from '../../utils/feed/formatTimeLeft';
import { formatTimestamp } from '../../utils/format';
import { Avatar } from '../profile/Avatar';
import { UserName } from '../profile/UserName';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Flex';
import { MenuButton } from '../ui/MenuButton';

type Props = Readonly<{
  post: Post;
  /** The server's time, with which a Flash shows its time left. */
  now?: number;
  onDeleted?: () => void;
}>;

export function PostHeader({ post, now, onDeleted }: Props) {
  const { t } = useTranslation();
  const author = useProfile(post.authorId);
  const menuActions = usePostMenuActions(post, onDeleted);
  return (
    <Row gap={12}>
      <Avatar profile={author} size={40} />
      <Column grow>
        <UserName profile={author} />
        <AppText variant="caption" color="textMuted">
          {post.expiresAt && now
            ? formatTimeLeft(post.expiresAt, now)
            : formatTimestamp(post.createdAt)}
        </AppText>
      </Column>
      <MenuButton variant="plain" label={t('feed.postOptions')} actions={menuActions} />
    </Row>
  );
}
