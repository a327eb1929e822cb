import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useStyles } from '../../styles/media/ViewerModal.styles';
import { IconButton } from '../ui/IconButton';

type Props = Readonly<{ label: string; onClose: () => void; children: ReactNode }>;

export function ViewerModal({ label, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <View style={styles.viewer}>
        {children}
        <IconButton icon="close" label={t('common.close')} onPress={onClose} style={styles.close} />
      </View>
    </Modal>
  );
}
