import { useEvent } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useStyles } from '../../styles/chat/VideoViewer.styles';
import { EmptyState } from '../ui/EmptyState';

type Props = Readonly<{ uri: string; onRetry: () => unknown }>;

export function VideoPlayer({ uri, onRetry }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const player = useVideoPlayer(uri);
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const hasStarted = useRef(false);

  // The status is reported again after each seek, which must not resume a paused video.
  useEffect(() => {
    if (status !== 'readyToPlay' || hasStarted.current) return;
    hasStarted.current = true;
    player.play();
  }, [player, status]);

  if (status === 'error') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={t('chat.playbackFailed')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    );
  }
  return (
    <VideoView
      player={player}
      nativeControls
      playsInline
      contentFit="contain"
      style={styles.video}
    />
  );
}
