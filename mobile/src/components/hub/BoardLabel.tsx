import { getBoardName, type Post } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../hooks/hub/useBoards';
import { useHubUniversityId } from '../../hooks/hub/useHub';
import { useUniversity } from '../../hooks/profile/useProfile';
import { useLocale } from '../../hooks/usePreferences';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

/** Where a hub post is. It names the university where that may not be the user's own. */
export function BoardLabel({ post }: Readonly<{ post: Post }>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const university = useUniversity(post.universityId);
  const isInOwnHub = post.universityId === useHubUniversityId();
  const { data: board } = useBoard(isInOwnHub && !post.isAnnouncement ? post.boardId : null);
  const labelParts = post.isAnnouncement
    ? [t('hub.announcements'), university?.shortName]
    : [isInOwnHub ? board && getBoardName(board, locale) : university?.shortName];
  return (
    <Row gap={6}>
      <Icon name={post.isAnnouncement ? 'megaphone' : 'book'} size={16} color="accentText" />
      <AppText variant="label" color="accentText" numberOfLines={1}>
        {labelParts.map((part) => part ?? '…').join(' · ')}
      </AppText>
    </Row>
  );
}
