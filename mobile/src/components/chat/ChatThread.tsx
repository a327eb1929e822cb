import { getOtherMemberId, type Conversation } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useReadOnlyReason } from '../../hooks/chat/useReadOnlyReason';
import { useStyles } from '../../styles/chat/ChatThread.styles';
import { AgreedTerms } from '../market/AgreedTerms';
import { Notice } from '../ui/Notice';
import { Screen } from '../ui/Screen';
import { Composer } from './Composer';
import { ContextCard } from './ContextCard';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';
import { VoicePlaybackProvider } from './VoicePlaybackProvider';

export function ChatThread({ conversation }: Readonly<{ conversation: Conversation }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const otherMemberId = getOtherMemberId(conversation, useUserId());
  const readOnlyReason = useReadOnlyReason(otherMemberId);
  const footer = readOnlyReason ? (
    <Notice
      icon="lock-closed-outline"
      variant="neutral"
      title={t('chat.readOnly.title')}
      message={t(`chat.readOnly.${readOnlyReason}`)}
    />
  ) : (
    <Composer conversationId={conversation.id} />
  );
  return (
    <VoicePlaybackProvider>
      <Screen header={<ThreadHeader otherMemberId={otherMemberId} />} footer={footer}>
        <View style={styles.thread}>
          <ContextCard conversation={conversation} />
          <AgreedTerms conversation={conversation} />
          <ThreadMessages conversation={conversation} />
        </View>
      </Screen>
    </VoicePlaybackProvider>
  );
}
