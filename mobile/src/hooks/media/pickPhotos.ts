import { AppError } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { pickMedia, type MediaSource } from '../../services/media/mediaPicker';
import type { SourceImage } from '../../services/media/photoService';
import { showErrorToast, showToast } from '../../utils/toast';
import { explainDeniedPermission } from './explainDeniedPermission';

/** Resolves to at most `maxCount` images, after telling the user of anything that went wrong. */
export async function pickPhotos(source: MediaSource, maxCount: number): Promise<SourceImage[]> {
  try {
    const assets = await pickMedia(source, {
      mediaTypes: 'images',
      allowsMultipleSelection: source === 'library' && maxCount > 1,
      selectionLimit: maxCount,
    });
    if (!assets) await explainDeniedPermission(source);
    // Browsers ignore selectionLimit.
    else if (assets.length > maxCount) {
      showToast(i18n.t('media.photosSkipped', { count: assets.length - maxCount }), 'error');
    }
    return assets?.slice(0, maxCount) ?? [];
  } catch (error) {
    showErrorToast(new AppError('unreadable_file', `The picker failed: ${String(error)}`));
    return [];
  }
}
