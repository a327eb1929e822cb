import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { Platform, Share } from 'react-native';
import { getDependencies } from '../services/dependencies';
import type { MenuAction } from '../types/ui';
import { showErrorToast, showToast } from '../utils/toast';

/** Menu actions for a link to the route `path`, which the web build and the phone app both open. */
export function useShareActions(path: string, title: string): MenuAction[] {
  const { t } = useTranslation();
  const url = getDependencies().webUrl + path;

  async function copyLink() {
    await setStringAsync(url);
    showToast(t('common.linkCopied'));
  }

  async function shareLink() {
    try {
      // Android ignores `url`.
      await Share.share(
        Platform.OS === 'android' ? { message: `${title}\n${url}` } : { message: title, url },
      );
    } catch (error) {
      // A browser rejects both when the user cancels and when it has no share sheet.
      if ((error as Error).name !== 'AbortError') await copyLink();
    }
  }

  return [
    {
      icon: 'share-outline',
      label: t('common.shareVia'),
      onPress: () => shareLink().catch(showErrorToast),
    },
    {
      icon: 'link-outline',
      label: t('common.copyLink'),
      onPress: () => copyLink().catch(showErrorToast),
    },
  ];
}
