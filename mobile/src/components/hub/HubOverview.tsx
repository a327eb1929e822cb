import { getBoardName, getDefaultBoard } from '@cortile/domain';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStudyBoards } from '../../hooks/hub/useBoards';
import { useLocale } from '../../hooks/usePreferences';
import { useStyles } from '../../styles/hub/HubOverview.styles';
import { Chip } from '../ui/Chip';
import { LatestAnnouncement } from './LatestAnnouncement';
import { SectionHeader } from './SectionHeader';

/** Announcements and study boards, above the hub's posts. */
export const HubOverview = memo(function HubOverview({
  universityId,
}: Readonly<{ universityId: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const locale = useLocale();
  const { data: boards = [getDefaultBoard(universityId, 'general')] } =
    useStudyBoards(universityId);
  const announcementsBoard = getDefaultBoard(universityId, 'announcements');
  return (
    <View>
      <SectionHeader
        title={t('hub.announcements')}
        action={{
          label: t('hub.seeAll'),
          onPress: () => router.push(`/boards/${announcementsBoard.id}`),
        }}
      />
      <LatestAnnouncement universityId={universityId} />
      <View style={styles.boards}>
        <SectionHeader
          title={t('hub.studyBoards')}
          action={{ label: t('hub.findOrAdd'), onPress: () => router.push('/boards') }}
        />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.chipRow}
          contentContainerStyle={styles.chips}
        >
          {boards.map((board) => (
            <Chip
              key={board.id}
              label={getBoardName(board, locale)}
              onPress={() => router.push(`/boards/${board.id}`)}
            />
          ))}
        </ScrollView>
      </View>
      <SectionHeader title={t('hub.latestPosts')} />
    </View>
  );
});
