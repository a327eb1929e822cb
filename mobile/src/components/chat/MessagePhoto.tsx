import { useState } from 'react';
import { useStyles } from '../../styles/chat/MessageBody.styles';
import type { AttachmentSource } from '../../types/chat';
import { DraftPhotoImage } from '../media/DraftPhotoImage';
import { MediaImage } from '../media/MediaImage';

/** Key it by message. The device's copy stays underneath, for as long as the URL is not signed. */
export function MessagePhoto({ source }: Readonly<{ source: AttachmentSource }>) {
  const styles = useStyles();
  const [localId] = useState('file' in source ? source.file.id : null);
  return (
    <>
      {localId !== null && (
        <DraftPhotoImage photo={{ source: 'local', id: localId, url: null }} style={styles.photo} />
      )}
      {'mediaUrl' in source && <MediaImage url={source.mediaUrl} style={styles.photo} />}
    </>
  );
}
