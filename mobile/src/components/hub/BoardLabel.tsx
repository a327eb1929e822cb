import { getBoardName, type Post } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../hooks/hub/useBoards';
import { useUniversity } from '../../hooks/profile/useProfile';
import { useLocale } from '../../hooks/usePreferences';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

/** Where a hub post is. An announcement names its university, because a moderator posts to any. */
export function BoardLabel({ post }: Readonly<{ post: Post }>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const university = useUniversity(post.universityId);
  const { data: board } = useBoard(post.isAnnouncement ? null : post.boardId);
  const labelParts = post.isAnnouncement
    ? [t('hub.announcements'), university?.shortName]
    : [board && getBoardName(board, locale)];
  return (
    <Row gap={6}>
      <Icon name={post.isAnnouncement ? 'megaphone' : 'book'} size={16} color="accentText" />
      <AppText variant="label" color="accentText" numberOfLines={1}>
        {labelParts.map((part) => part ?? '…').join(' · ')}
      </AppText>
    </Row>
  );
}
