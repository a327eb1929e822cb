import { listSuggestedPresets } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useUserId } from '../../hooks/auth/useUserId';
import { useContextSummary } from '../../hooks/chat/useContextSummary';
import { useArrangeAction, useMeetingScope } from '../../hooks/chat/useMeetingActions';
import { useSendMessage } from '../../hooks/chat/useSendMessage';
import { useStyles } from '../../styles/chat/SuggestionBar.styles';
import type { ThreadMessage } from '../../types/chat';
import { Chip } from '../ui/Chip';

/** A longer conversation needs no prompts, and its first messages may not be loaded. */
const MAX_MESSAGE_COUNT = 20;

/** Preset questions or answers, and "Arrange to meet", for a thread about a listing or an item. */
export function SuggestionBar({ messages }: Readonly<{ messages: readonly ThreadMessage[] }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useUserId();
  const { conversation, isReadOnly } = useMeetingScope();
  const { ownerId, statusTag } = useContextSummary(conversation) ?? {};
  const sendMessage = useSendMessage(conversation.id);
  const arrangeAction = useArrangeAction();
  if (isReadOnly || !ownerId || messages.length > MAX_MESSAGE_COUNT) return null;

  const hasOpenProposal = messages.some(
    ({ meetingStatus }) => meetingStatus === 'pending' || meetingStatus === 'accepted',
  );
  const isOwner = ownerId === userId;
  const arePresetsRelevant = isOwner || (!statusTag && !hasOpenProposal);
  const presetIds = listSuggestedPresets(
    conversation.contextType,
    isOwner,
    messages.flatMap(({ content }) => (content.type === 'preset' ? content.presetId : [])),
  );
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {arePresetsRelevant &&
        presetIds.map((presetId) => (
          <Chip
            key={presetId}
            label={t(`chat.presets.${presetId}`)}
            onPress={() => sendMessage({ type: 'preset', presetId })}
          />
        ))}
      {!hasOpenProposal && <Chip {...arrangeAction} />}
    </ScrollView>
  );
}
