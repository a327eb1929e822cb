import { useMutation } from '@tanstack/react-query';
import { useEventListener } from 'expo';
import { useAudioPlayer } from 'expo-audio';
import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { fetchAttachmentUri } from '../../services/chat/attachmentService';
import { setAudioMode } from '../../services/media/voiceRecording';
import type { AttachmentSource } from '../../types/chat';
import { showToast } from '../../utils/toast';

type Playback = { messageId: string; isPlaying: boolean; positionSec: number };

const PLAYER_OPTIONS = { updateInterval: 100 };

/** One player serves a whole thread, so starting a voice note stops the previous one. */
export function useVoicePlayer() {
  const { t } = useTranslation();
  const player = useAudioPlayer(null, PLAYER_OPTIONS);
  const [playback, setPlayback] = useState<Playback | null>(null);
  const [isSuspended, setIsSuspended] = useState(false);
  const load = useMutation({
    async mutationFn({ source }: { messageId: string; source: AttachmentSource }) {
      await setAudioMode('playback');
      return fetchAttachmentUri(source);
    },
  });

  useEventListener(player, 'playbackStatusUpdate', (status) => {
    if (status.error) showToast(t('chat.playbackFailed'), 'error');
    const hasEnded = status.didJustFinish || !!status.error;
    const update = { isPlaying: status.playing, positionSec: status.currentTime };
    setPlayback((current) => (current && !hasEnded ? { ...current, ...update } : null));
  });

  function startPlayback(messageId: string, uri: string): void {
    player.replace({ uri });
    player.play();
    setPlayback({ messageId, isPlaying: true, positionSec: 0 });
  }

  return {
    playback,
    isSuspended,
    loadingMessageId: load.isPending ? load.variables.messageId : null,
    /** Playback is suspended during a recording, which needs the audio session and silence. */
    setSuspended: (shouldSuspend: boolean) => {
      setIsSuspended(shouldSuspend);
      if (!shouldSuspend) return;
      load.reset();
      player.pause();
    },
    togglePlayback: (messageId: string, source: AttachmentSource) => {
      const isCurrent = playback?.messageId === messageId;
      if (isCurrent && !playback.isPlaying) player.play();
      else player.pause();
      if (isCurrent) return;
      // This callback runs only for the latest call, and not after the thread has closed.
      load.mutate({ messageId, source }, { onSuccess: (uri) => startPlayback(messageId, uri) });
    },
  };
}

export const VoicePlaybackContext = createContext<ReturnType<typeof useVoicePlayer> | null>(null);

export function useVoicePlayback() {
  const voicePlayer = use(VoicePlaybackContext);
  if (!voicePlayer) throw new Error('useVoicePlayback was called outside VoicePlaybackProvider.');
  return voicePlayer;
}
