import { View } from 'react-native';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useStyles } from '../../styles/ui/ToastHost.styles';
import { AppText } from './AppText';
import { Icon } from './Icon';

function ToastMessage({ type, message }: Readonly<{ type: string; message?: string }>) {
  const styles = useStyles();
  return (
    <View role="alert" aria-live="assertive" style={styles.toast}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
      <AppText color="background">{message}</AppText>
    </View>
  );
}

// The library only moves a hidden toast off screen, where screen readers would still find it.
function renderToast({ isVisible, type, text1 }: ToastConfigParams<unknown>) {
  return isVisible ? <ToastMessage type={type} message={text1} /> : null;
}

const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  return <Toast config={TOAST_CONFIG} position="bottom" bottomOffset={148} />;
}
