import { buildContentPreview, getOtherMemberId, MAX_UNREAD_COUNT } from '@cortile/domain';
import type { Conversation } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useContextSummary } from '../../hooks/chat/useContextSummary';
import { useOutboxEntries } from '../../hooks/chat/useOutbox';
import { useProfile } from '../../hooks/profile/useProfile';
import { getPreviewText } from '../../utils/chat/messageText';
import { formatTimestamp } from '../../utils/format';
import { Avatar } from '../profile/Avatar';
import { UserName } from '../profile/UserName';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { CountBadge } from '../ui/CountBadge';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Tag } from '../ui/Tag';

export function ConversationRow({ conversation }: Readonly<{ conversation: Conversation }>) {
  const { t } = useTranslation();
  const userId = useUserId();
  const profile = useProfile(getOtherMemberId(conversation, userId));
  const context = useContextSummary(conversation);
  const { id, lastMessage, lastMessageAt, unread } = conversation;
  const unsentEntries = useOutboxEntries(id).filter(({ status }) => status !== 'sent');
  const hasFailure = unsentEntries.some(({ status }) => status === 'failed');
  const unreadCount = unread[userId] ?? 0;

  function getPreview(): string {
    const entry = unsentEntries.at(-1);
    const message = entry
      ? { ...buildContentPreview(entry.content), senderId: userId }
      : lastMessage;
    if (!message) return t('chat.noMessages');
    const text = getPreviewText(message);
    return message.senderId === userId ? t('chat.ownPreview', { text }) : text;
  }

  return (
    <Card onPress={() => router.push(`/chats/${id}`)}>
      <Row gap={12} padding={12}>
        <Avatar profile={profile} size={52} />
        <Column gap={2} grow>
          <Row gap={8} justify="space-between">
            <UserName profile={profile} />
            <AppText variant="caption" color="textMuted">
              {formatTimestamp(lastMessageAt)}
            </AppText>
          </Row>
          {context && (
            <Row gap={4}>
              <Icon name={context.icon} size={13} color="accentText" />
              <AppText variant="caption" color="accentText" numberOfLines={1} grow>
                {context.title}
              </AppText>
              {context.statusTag && <Tag {...context.statusTag} />}
            </Row>
          )}
          <Row gap={8}>
            <AppText
              variant={unreadCount > 0 ? 'label' : 'detail'}
              color={unreadCount > 0 ? 'text' : 'textMuted'}
              numberOfLines={1}
              grow
            >
              {getPreview()}
            </AppText>
            {unsentEntries.length > 0 && (
              <AppText variant="captionBold" color={hasFailure ? 'error' : 'textMuted'}>
                {t(hasFailure ? 'chat.statuses.failed' : 'chat.statuses.sending')}
              </AppText>
            )}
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
