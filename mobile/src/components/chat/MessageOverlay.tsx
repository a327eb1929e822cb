import { useTranslation } from 'react-i18next';
import { useMessageActions } from '../../hooks/chat/useMessageActions';
import type { ThreadMessage } from '../../types/chat';
import { listActionNames } from '../../utils/chat/messageActions';
import { PhotoViewer } from '../media/PhotoViewer';
import { ActionSheet } from '../ui/ActionSheet';
import { VideoViewer } from './VideoViewer';

export type MessageSelection = { messageId: string; view: 'menu' | 'attachment' };

type Props = Readonly<{
  message: ThreadMessage;
  view: MessageSelection['view'];
  onClose: () => void;
}>;

/** A message's menu or full-screen viewer. It is outside the list, whose cells are recycled. */
export function MessageOverlay({ message, view, onClose }: Props) {
  const { t } = useTranslation();
  const actions = useMessageActions(message, listActionNames(message));
  const { content } = message;
  if (view === 'menu') {
    // An attachment loses Discard, its only action, if it is sent while its menu is open.
    if (actions.length === 0) return null;
    return <ActionSheet title={t('chat.options')} actions={actions} onClose={onClose} />;
  }
  if (content.type === 'video') return <VideoViewer source={content} onClose={onClose} />;
  return 'mediaUrl' in content && <PhotoViewer photos={[content.mediaUrl]} onClose={onClose} />;
}
