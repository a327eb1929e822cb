import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useAttachmentUri } from '../../hooks/chat/useAttachmentUri';
import { useStyles } from '../../styles/chat/VideoViewer.styles';
import { useTheme } from '../../styles/theme';
import type { AttachmentSource } from '../../types/chat';
import { ViewerModal } from '../media/ViewerModal';
import { ErrorState } from '../ui/ErrorState';
import { ToneScope } from '../ui/ThemeProvider';
import { VideoPlayer } from './VideoPlayer';

type Props = Readonly<{ source: AttachmentSource; onClose: () => void }>;

export function VideoViewer({ source, onClose }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { data: uri, error, isFetching, refetch } = useAttachmentUri(source);

  function renderContent() {
    if (isFetching) {
      return (
        <ActivityIndicator aria-label={t('common.loading')} size="large" color={colors.onPrimary} />
      );
    }
    if (error || !uri) return <ErrorState error={error} onRetry={refetch} />;
    return <VideoPlayer uri={uri} onRetry={refetch} />;
  }

  return (
    <ViewerModal label={t('chat.types.video')} onClose={onClose}>
      <View style={styles.content}>
        <ToneScope tone="primary">{renderContent()}</ToneScope>
      </View>
    </ViewerModal>
  );
}
