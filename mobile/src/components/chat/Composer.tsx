import { MESSAGE_TEXT_LENGTH } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendMessage } from '../../hooks/chat/useMessages';
import { useStyles } from '../../styles/chat/Composer.styles';
import { AppText } from '../ui/AppText';
import { BaseInput } from '../ui/BaseInput';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

export function Composer({ conversationId }: Readonly<{ conversationId: string }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [draft, setDraft] = useState('');
  const send = useSendMessage(conversationId);
  const text = draft.trim();
  const isTooLong = text.length > MESSAGE_TEXT_LENGTH.max;
  const canSend = text !== '' && !isTooLong && !send.isPending;

  function handleSend() {
    if (canSend)
      send.mutate(text, {
        onSuccess: () => setDraft((latest) => (latest === draft ? '' : latest)),
      });
  }

  return (
    <>
      {isTooLong && (
        <AppText role="alert" variant="detail" color="error">
          {t('validation.tooLong', MESSAGE_TEXT_LENGTH)}
        </AppText>
      )}
      <Row gap={8}>
        <BaseInput
          aria-label={t('chat.message')}
          placeholder={t('chat.message')}
          value={draft}
          onChangeText={setDraft}
          onSubmitEditing={handleSend}
          submitBehavior="submit"
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={handleSend}
        />
      </Row>
    </>
  );
}
