import type { ReactNode } from 'react';
import { useVoicePlayer, VoicePlaybackContext } from '../../hooks/chat/useVoicePlayback';

export function VoicePlaybackProvider({ children }: Readonly<{ children: ReactNode }>) {
  return <VoicePlaybackContext value={useVoicePlayer()}>{children}</VoicePlaybackContext>;
}
