import type { InboxNotification, NotificationKind } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMarkNotificationsRead } from '../../hooks/notifications/useInbox';
import { useStyles } from '../../styles/notifications/NotificationRow.styles';
import type { IconName } from '../../types/ui';
import { formatTimestamp } from '../../utils/format';
import {
  formatNotificationTitle,
  getNotificationPath,
} from '../../utils/notifications/notificationContent';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { ActorTitle } from './ActorTitle';

const ICON_BY_KIND: Record<NotificationKind, IconName> = {
  offerReceived: 'pricetag-outline',
  offerAccepted: 'checkmark-circle-outline',
  offerDeclined: 'close-circle-outline',
  reservationReleased: 'lock-open-outline',
  commentAdded: 'chatbubble-outline',
  listingStale: 'time-outline',
  listingClosed: 'home-outline',
  searchMatched: 'search-outline',
  contentUnderReview: 'eye-off-outline',
  contentHidden: 'eye-off-outline',
  contentRestored: 'eye-outline',
  appealRejected: 'close-circle-outline',
  suspensionLifted: 'lock-open-outline',
  reportActioned: 'shield-checkmark-outline',
  reportDismissed: 'shield-outline',
};

export function NotificationRow({ notification }: Readonly<{ notification: InboxNotification }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const markRead = useMarkNotificationsRead();
  const { actorId, createdAt, isRead, kind, subject } = notification;

  function handlePress() {
    if (!isRead) markRead([notification]);
    router.push(getNotificationPath(notification));
  }

  return (
    <Card onPress={handlePress}>
      <Row gap={12} padding={12}>
        <View style={[styles.icon, !isRead && styles.unreadIcon]}>
          <Icon name={ICON_BY_KIND[kind]} color={isRead ? 'accentText' : 'onAction'} />
        </View>
        <Column gap={2} grow>
          <AppText variant={isRead ? 'body' : 'bodyBold'}>
            {actorId ? (
              <ActorTitle notification={notification} actorId={actorId} />
            ) : (
              formatNotificationTitle(notification, t('notifications.unknownActor'))
            )}
          </AppText>
          {!!subject && (
            <AppText variant="detail" color="textMuted" numberOfLines={2}>
              {subject}
            </AppText>
          )}
          <AppText variant="caption" color="textMuted">
            {formatTimestamp(createdAt)}
          </AppText>
        </Column>
        {!isRead && (
          <View role="img" aria-label={t('notifications.unread')} style={styles.unreadDot} />
        )}
      </Row>
    </Card>
  );
}
