import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { saveLocale } from '../../services/profile/profileService';
import { useIsOnline } from '../useIsOnline';
import { useLocale } from '../usePreferences';
import { useCurrentUser } from './useCurrentUser';

/** Tells the server which language to use for this user's e-mails. */
export function useLocaleSync(): void {
  const user = useCurrentUser();
  const locale = useLocale();
  const isOnline = useIsOnline();
  const { mutate } = useMutation({
    mutationFn: () => saveLocale(user.id, locale),
    meta: { isSilent: true },
  });
  // `user.locale` is not a dependency: two devices in different languages would write in a loop.
  const syncLocale = useEffectEvent(() => {
    if (isOnline && user.locale !== locale) mutate();
  });
  useEffect(() => syncLocale(), [isOnline, locale]);
}
