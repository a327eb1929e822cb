import { getBoardName, type Board } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { renderPostCard, TEXT_POST_CARD_HEIGHT } from '../../components/feed/PostCard';
import { BoardGuard } from '../../components/hub/BoardGuard';
import { Button } from '../../components/ui/Button';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useBoardPosts } from '../../hooks/hub/useHub';
import { useLocale } from '../../hooks/usePreferences';

function BoardPosts({ board }: Readonly<{ board: Board }>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const posts = useBoardPosts(board);
  return (
    <Screen
      header={<ScreenHeader title={getBoardName(board, locale)} />}
      footer={
        !board.isAnnouncements && (
          <Button
            icon="add"
            label={t('hub.newPost')}
            onPress={() => router.push(`/boards/${board.id}/new`)}
          />
        )
      }
    >
      <PagedList
        list={posts}
        renderRow={renderPostCard}
        rowHeight={TEXT_POST_CARD_HEIGHT}
        emptyState={
          board.isAnnouncements
            ? {
                icon: 'megaphone-outline',
                title: t('hub.noAnnouncements'),
                message: t('hub.noAnnouncementsMessage'),
              }
            : {
                icon: 'chatbubbles-outline',
                title: t('feed.noPosts'),
                message: t('hub.noPostsMessage'),
              }
        }
      />
    </Screen>
  );
}

export function BoardScreen() {
  return <BoardGuard>{(board) => <BoardPosts board={board} />}</BoardGuard>;
}
