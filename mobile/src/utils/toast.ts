import Toast from 'react-native-toast-message';
import { getErrorMessage } from './messages';

export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  Toast.show({ type, text1: message, visibilityTime: type === 'error' ? 5000 : 2500 });
}

export function showErrorToast(error: unknown): undefined {
  showToast(getErrorMessage(error), 'error');
}
