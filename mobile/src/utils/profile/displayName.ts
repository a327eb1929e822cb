import type { Profile } from '@cortile/domain';
import { i18n } from '../../locales/i18n';

/** `profile` is null for a deleted user. It and the result are undefined until it has loaded. */
export function getDisplayName(profile: Profile | null | undefined): string | undefined {
  if (profile === null) return i18n.t('profile.deletedUser');
  return profile?.displayName === '' ? i18n.t('moderation.hiddenUser') : profile?.displayName;
}
