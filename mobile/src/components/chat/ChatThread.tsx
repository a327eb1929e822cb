import { getOtherMemberId, type Conversation } from '@cortile/domain';
import { View } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useIsKeyboardVisible } from '../../hooks/chat/useIsKeyboardVisible';
import { useReadOnlyReason } from '../../hooks/chat/useReadOnlyReason';
import { useStyles } from '../../styles/chat/ChatThread.styles';
import { AgreedTerms } from '../market/AgreedTerms';
import { Screen } from '../ui/Screen';
import { Composer } from './Composer';
import { ContextCard } from './ContextCard';
import { MeetingBanner } from './MeetingBanner';
import { MeetingProvider } from './MeetingProvider';
import { ReadOnlyNotice } from './ReadOnlyNotice';
import { ThreadHeader } from './ThreadHeader';
import { ThreadMessages } from './ThreadMessages';
import { VoicePlaybackProvider } from './VoicePlaybackProvider';

export function ChatThread({ conversation }: Readonly<{ conversation: Conversation }>) {
  const styles = useStyles();
  const otherMemberId = getOtherMemberId(conversation, useUserId());
  const readOnlyReason = useReadOnlyReason(otherMemberId);
  const isKeyboardVisible = useIsKeyboardVisible();
  const header = <ThreadHeader otherMemberId={otherMemberId} readOnlyReason={readOnlyReason} />;
  const footer = readOnlyReason ? (
    <ReadOnlyNotice reason={readOnlyReason} otherMemberId={otherMemberId} />
  ) : (
    <Composer conversationId={conversation.id} />
  );
  return (
    <VoicePlaybackProvider>
      <MeetingProvider conversation={conversation} isReadOnly={readOnlyReason !== null}>
        <Screen header={header} footer={footer}>
          <View style={styles.thread}>
            <ContextCard conversation={conversation} />
            {/* With the keyboard open, these would leave a small phone no room for messages. */}
            <View style={isKeyboardVisible && styles.hidden}>
              <AgreedTerms conversation={conversation} />
              {conversation.meeting && <MeetingBanner meeting={conversation.meeting} />}
            </View>
            <ThreadMessages conversation={conversation} />
          </View>
        </Screen>
      </MeetingProvider>
    </VoicePlaybackProvider>
  );
}
