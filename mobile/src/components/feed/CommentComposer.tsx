import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { useCommentComposer } from '../../hooks/feed/useComments';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../styles/chat/Composer.styles';
import { AppText } from '../ui/AppText';
import { BaseInput } from '../ui/BaseInput';
import { Row } from '../ui/Flex';
import { IconButton } from '../ui/IconButton';

type Props = Readonly<{
  postId: string;
  inputRef: Ref<TextInput>;
  onSent: (commentId: string) => void;
}>;

export function CommentComposer({ postId, inputRef, onSent }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { text, errorMessage, canSend, changeText, sendComment } = useCommentComposer(
    postId,
    onSent,
  );
  return (
    <>
      <Row gap={8} align="flex-end">
        <BaseInput
          ref={inputRef}
          aria-label={t('feed.addComment')}
          aria-invalid={!!errorMessage}
          placeholder={t('feed.addComment')}
          value={text}
          onChangeText={changeText}
          multiline
          style={styles.input}
        />
        <IconButton
          icon="send"
          variant="filled"
          label={t('feed.sendComment')}
          disabled={!canSend}
          onPress={sendComment}
        />
      </Row>
      {!!errorMessage && (
        <AppText role="alert" variant="detail" color="error">
          {errorMessage}
        </AppText>
      )}
      {!isOnline && (
        <AppText variant="caption" color="textMuted" align="center">
          {t('common.needsConnection')}
        </AppText>
      )}
    </>
  );
}
