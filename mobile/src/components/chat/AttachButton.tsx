import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { AttachmentSender } from '../../hooks/chat/useSendMessage';
import { useStyles } from '../../styles/chat/Composer.styles';
import { useTheme } from '../../styles/theme';
import type { MenuAction } from '../../types/ui';
import { MenuButton } from '../ui/MenuButton';

export function AttachButton({ sender }: Readonly<{ sender: AttachmentSender }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { isImporting, sendPhotos, sendVideo } = sender;
  if (isImporting) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.accentText}
        style={styles.spinner}
      />
    );
  }
  const actions: MenuAction[] = [
    { icon: 'images-outline', label: t('chat.choosePhotos'), onPress: () => sendPhotos('library') },
    { icon: 'camera-outline', label: t('media.takePhoto'), onPress: () => sendPhotos('camera') },
    { icon: 'film-outline', label: t('chat.chooseVideo'), onPress: () => sendVideo('library') },
    { icon: 'videocam-outline', label: t('chat.recordVideo'), onPress: () => sendVideo('camera') },
  ];
  return <MenuButton icon="add" variant="muted" label={t('chat.attach')} actions={actions} />;
}
