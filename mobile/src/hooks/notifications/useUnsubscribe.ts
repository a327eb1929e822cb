import { unsubscribeLinkSchema } from '@cortile/domain/notifications';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import * as v from 'valibot';
import { unsubscribeFromEmails } from '../../services/notifications/unsubscribeService';
import { showErrorToast } from '../../utils/toast';

/** It runs signed out, where there is no query client. `unsubscribe` is null for a malformed link. */
export function useUnsubscribe() {
  const link = v.safeParse(unsubscribeLinkSchema, useLocalSearchParams());
  const [status, setStatus] = useState<'idle' | 'pending' | 'success'>('idle');
  if (!link.success) return { status, unsubscribe: null };

  const unsubscribe = async () => {
    setStatus('pending');
    try {
      await unsubscribeFromEmails(link.output);
      setStatus('success');
    } catch (error) {
      setStatus('idle');
      showErrorToast(error);
    }
  };
  return { status, unsubscribe };
}
