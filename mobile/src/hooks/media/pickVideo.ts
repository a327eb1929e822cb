import { MAX_VIDEO_BYTES, MAX_VIDEO_MEGABYTES, SECOND_MS } from '@cortile/domain';
import { Platform } from 'react-native';
import { i18n } from '../../locales/i18n';
import { pickMedia, type MediaSource } from '../../services/media/mediaPicker';
import { readFileSize } from '../../storage/media/localFiles';
import type { Recording } from '../../types/chat';
import { showToast } from '../../utils/toast';
import { explainDeniedPermission } from './explainDeniedPermission';

// The picker reports seconds in a browser, and milliseconds on a phone.
const DURATION_UNITS_PER_SECOND = Platform.OS === 'web' ? 1 : SECOND_MS;

function refuseVideo(message: string): null {
  showToast(message, 'error');
  return null;
}

/** Resolves to a video within the limits, or to null after telling the user what was wrong. */
export async function pickVideo(
  source: MediaSource,
  maxDurationSec: number,
): Promise<Recording | null> {
  try {
    // `videoMaxDuration` limits only a phone's camera.
    const assets = await pickMedia(source, {
      mediaTypes: 'videos',
      videoMaxDuration: maxDurationSec,
    });
    if (!assets) await explainDeniedPermission(source);
    if (!assets?.[0]) return null;

    const { uri, duration } = assets[0];
    if ((await readFileSize(uri)) > MAX_VIDEO_BYTES) {
      return refuseVideo(i18n.t('media.validation.videoTooLarge', { max: MAX_VIDEO_MEGABYTES }));
    }
    if (!duration || !Number.isFinite(duration)) {
      return refuseVideo(i18n.t('media.validation.videoUnreadable'));
    }
    // Rounded, because a camera that stops at the limit overshoots it by a few frames.
    const durationSec = Math.max(1, Math.round(duration / DURATION_UNITS_PER_SECOND));
    if (durationSec > maxDurationSec) {
      return refuseVideo(i18n.t('media.validation.videoTooLong', { max: maxDurationSec }));
    }
    return { uri, durationSec };
  } catch {
    return refuseVideo(i18n.t('media.validation.videoUnreadable'));
  }
}
