import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useLatestAnnouncement } from '../../hooks/hub/useHub';
import { useStyles } from '../../styles/hub/HubOverview.styles';
import { RelativeTime } from '../feed/RelativeTime';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { QueryFallback } from '../ui/QueryFallback';

export function LatestAnnouncement({ universityId }: Readonly<{ universityId: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useLatestAnnouncement(universityId);
  const announcement = query.data;
  if (announcement === undefined) return <QueryFallback query={query} skeletonHeights={[64]} />;
  if (announcement === null)
    return <Notice variant="neutral" icon="megaphone-outline" title={t('hub.noAnnouncements')} />;
  return (
    <Card onPress={() => router.push(`/posts/${announcement.id}`)} style={styles.announcement}>
      <Icon name="megaphone" color="accentText" />
      <Column gap={4} grow>
        <AppText numberOfLines={3}>{announcement.text}</AppText>
        <RelativeTime createdAt={announcement.createdAt} />
      </Column>
    </Card>
  );
}
