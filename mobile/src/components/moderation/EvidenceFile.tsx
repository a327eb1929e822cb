import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles as useViewerStyles } from '../../styles/chat/VideoViewer.styles';
import { useStyles } from '../../styles/moderation/EvidenceFile.styles';
import { FILL } from '../../styles/theme';
import { VideoPlayer } from '../chat/VideoPlayer';
import { ViewerModal } from '../media/ViewerModal';
import { Button } from '../ui/Button';
import { ToneScope } from '../ui/ThemeProvider';
import { Touchable } from '../ui/Touchable';

/** `uri` is undefined until it is signed. */
type Props = Readonly<{ mediaKey: string; uri: string | undefined }>;

/** Photos are cached in memory only, so that no copy on the device outlives the purge. */
export function EvidenceFile({ mediaKey, uri }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const viewerStyles = useViewerStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [attemptCount, setAttemptCount] = useState(0);
  const isPhoto = mediaKey.endsWith('.jpg');
  const label = t(isPhoto ? 'moderation.case.openPhoto' : 'moderation.case.playRecording');
  const openerProps = { disabled: !uri, onPress: () => setIsOpen(true) };
  return (
    <>
      {isPhoto ? (
        <Touchable aria-label={label} {...openerProps} style={styles.tile}>
          <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={styles.photo} />
        </Touchable>
      ) : (
        <Button variant="outlined" icon="play" label={label} {...openerProps} grow />
      )}
      {isOpen && !!uri && (
        <ViewerModal label={label} onClose={() => setIsOpen(false)}>
          {isPhoto ? (
            <Image
              source={uri}
              cachePolicy="memory"
              contentFit="contain"
              accessibilityLabel=""
              style={FILL}
            />
          ) : (
            <View style={viewerStyles.content}>
              <ToneScope tone="primary">
                <VideoPlayer
                  key={attemptCount}
                  uri={uri}
                  onRetry={() => setAttemptCount(attemptCount + 1)}
                />
              </ToneScope>
            </View>
          )}
        </ViewerModal>
      )}
    </>
  );
}
