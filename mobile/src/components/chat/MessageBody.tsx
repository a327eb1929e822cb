import { toMeeting } from '@cortile/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/chat/MessageBody.styles';
import type { ThreadMessage } from '../../types/chat';
import { formatDuration } from '../../utils/chat/messageText';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MessagePhoto } from './MessagePhoto';
import { ProposalCard } from './ProposalCard';
import { ProposalResponse } from './ProposalResponse';
import { VoiceNote } from './VoiceNote';

type Props = Readonly<{ message: ThreadMessage; onPress: () => void; onLongPress?: () => void }>;

/** The part of a bubble that depends on the message's type. */
export function MessageBody({ message, ...pressHandlers }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { id, content, status, meetingStatus } = message;
  switch (content.type) {
    case 'text':
      return <AppText>{content.text}</AppText>;
    case 'preset':
      return (
        <>
          <AppText>{t(`chat.presets.${content.presetId}`)}</AppText>
          <Row gap={4}>
            <Icon name="language" size={13} color="textMuted" />
            <AppText variant="caption" color="textMuted">
              {t(status === 'received' ? 'chat.presetReceived' : 'chat.presetSent')}
            </AppText>
          </Row>
        </>
      );
    case 'proposal':
      return (
        <ProposalCard
          meeting={toMeeting(id, content)}
          status={meetingStatus}
          isOwn={status !== 'received'}
        />
      );
    case 'response':
      return <ProposalResponse response={content} status={meetingStatus} />;
    case 'hidden':
    case 'removed':
      return (
        <Row gap={6}>
          <Icon name="eye-off-outline" size={16} color="textMuted" />
          <AppText color="textMuted">{t(`chat.types.${content.type}`)}</AppText>
        </Row>
      );
    case 'photo':
      return (
        <Touchable
          aria-label={t('chat.openPhoto')}
          {...pressHandlers}
          // The viewer shows uploaded photos only.
          onPress={'mediaUrl' in content ? pressHandlers.onPress : undefined}
          style={[styles.tile, { aspectRatio: content.aspectRatio }]}
        >
          <MessagePhoto key={id} source={content} />
        </Touchable>
      );
    case 'video': {
      const duration = formatDuration(content.durationSec);
      return (
        <Touchable
          aria-label={t('chat.playVideo', { duration })}
          {...pressHandlers}
          style={[styles.tile, styles.video]}
        >
          <View style={styles.playIcon}>
            <Icon name="play" size={26} color="onAction" />
          </View>
          <AppText variant="label">{`${t('chat.types.video')} · ${duration}`}</AppText>
        </Touchable>
      );
    }
    case 'voice':
      return <VoiceNote messageId={id} voice={content} />;
  }
}
