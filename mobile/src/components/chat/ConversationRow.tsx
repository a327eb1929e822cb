import { getOtherMemberId, MAX_UNREAD_COUNT, type Conversation } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useProfile } from '../../hooks/profile/useProfile';
import { formatTimestamp } from '../../utils/format';
import { Avatar } from '../profile/Avatar';
import { UserName } from '../profile/UserName';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Column, Row } from '../ui/Flex';

export function ConversationRow({ conversation }: Readonly<{ conversation: Conversation }>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const profile = useProfile(getOtherMemberId(conversation, userId));
  const { id, context, lastMessage, lastMessageAt, unread } = conversation;
  const unreadCount = unread[userId] ?? 0;
  return (
    <Card onPress={() => router.push(`/chats/${id}`)}>
      <Row gap={12} padding={12}>
        <Avatar profile={profile} size={52} />
        <Column grow>
          <Row gap={8} justify="space-between">
            <UserName profile={profile} />
            <AppText variant="caption" color="textMuted">
              {formatTimestamp(lastMessageAt)}
            </AppText>
          </Row>
          {context && (
            <AppText variant="caption" color="accentText" numberOfLines={1}>
              {context.title}
            </AppText>
          )}
          <Row gap={8}>
            <AppText
              variant={unreadCount > 0 ? 'label' : 'detail'}
              color={unreadCount > 0 ? 'text' : 'textMuted'}
              numberOfLines={1}
              grow
            >
              {lastMessage?.text ?? t('chat.noMessages')}
            </AppText>
            {unreadCount > 0 && (
              <View role="img" aria-label={t('chat.unreadCount', { count: unreadCount })}>
                <CountBadge count={unreadCount} maxCount={MAX_UNREAD_COUNT - 1} />
              </View>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
