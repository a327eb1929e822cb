import { MESSAGE_TEXT_LENGTH } from '@cortile/domain';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { useMessageDraft } from '../../hooks/chat/useMessageDraft';
import { useSendAttachments, useSendMessage } from '../../hooks/chat/useSendMessage';
import { useVoiceRecorder } from '../../hooks/chat/useVoiceRecorder';
import { useStyles } from '../../styles/chat/Composer.styles';
import { AppText } from '../ui/AppText';
import { BaseInput } from '../ui/BaseInput';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';
import { AttachButton } from './AttachButton';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';

/** Enter sends on a computer. With Shift, and on a phone, it starts a new line. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (Platform.OS !== 'web' || nativeEvent.key !== 'Enter') return false;
  const { shiftKey, isComposing } = nativeEvent as KeyboardEvent;
  return !shiftKey && !isComposing && !matchMedia('(pointer: coarse)').matches;
}

export function Composer({ conversationId }: Readonly<{ conversationId: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [draft, setDraft] = useMessageDraft(conversationId);
  const sendMessage = useSendMessage(conversationId);
  const attachmentSender = useSendAttachments(conversationId);
  const voiceRecorder = useVoiceRecorder(attachmentSender.sendVoiceNote);
  const text = draft.trim();
  const isTooLong = text.length > MESSAGE_TEXT_LENGTH.max;

  function handleSend() {
    if (text !== '' && !isTooLong && sendMessage({ type: 'text', text })) setDraft('');
    inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent) {
    if (!isSendKey(event)) return;
    event.preventDefault();
    handleSend();
  }

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="detail" color="error">
          {t('validation.tooLong', MESSAGE_TEXT_LENGTH)}
        </AppText>
      )}
      <Row gap={8} align="flex-end">
        {voiceRecorder.mode ? (
          <RecordingBar voiceRecorder={voiceRecorder} />
        ) : (
          <>
            <AttachButton sender={attachmentSender} />
            <BaseInput
              ref={inputRef}
              multiline
              aria-label={t('chat.message')}
              placeholder={t('chat.message')}
              value={draft}
              onChangeText={setDraft}
              onKeyPress={handleKeyPress}
              style={styles.input}
            />
          </>
        )}
        {text === '' ? (
          <RecordButton voiceRecorder={voiceRecorder} />
        ) : (
          <IconButton
            icon="send"
            variant="filled"
            label={t('chat.send')}
            disabled={isTooLong}
            onPress={handleSend}
          />
        )}
      </Row>
    </>
  );
}
