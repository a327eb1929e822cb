import { DAY_MS, SECOND_MS } from '@cortile/domain';
import { MutationCache, onlineManager, QueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { createQueryPersister } from '../storage/queryPersister';
import { showErrorToast } from '../utils/toast';
import { useUserId } from './auth/useUserId';
import { useConnectivityStore } from './useIsOnline';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPinned` exempts a query from eviction; `isTransient` keeps it out of the stored cache. */
    queryMeta: { isPinned?: boolean; isTransient?: boolean };
    /** A failed mutation shows a toast unless `isSilent`. */
    mutationMeta: { isSilent?: boolean };
  }
}

const CACHE_LIFETIME_MS = 14 * DAY_MS;

onlineManager.setEventListener((setOnline) => {
  setOnline(useConnectivityStore.getState().isOnline);
  return useConnectivityStore.subscribe(({ isOnline }) => setOnline(isOnline));
});

function createProviderProps(userId: string) {
  return {
    client: new QueryClient({
      defaultOptions: {
        // The Firestore SDK has already retried by the time it rejects.
        queries: { gcTime: CACHE_LIFETIME_MS, staleTime: 30 * SECOND_MS, retry: false },
        mutations: { networkMode: 'always', gcTime: 0 },
      },
      mutationCache: new MutationCache({
        onError(error, _variables, _context, mutation) {
          if (!mutation.meta?.isSilent) showErrorToast(error);
        },
      }),
    }),
    persistOptions: {
      persister: createQueryPersister(userId),
      maxAge: CACHE_LIFETIME_MS,
      dehydrateOptions: {
        shouldDehydrateQuery: ({ meta, state }: Query) =>
          state.data !== undefined && state.data !== null && !meta?.isTransient,
      },
    },
  };
}

export function useAccountQueryClient() {
  const userId = useUserId();
  const [providerProps] = useState(() => createProviderProps(userId));
  // Deferred until the persister has unsubscribed, or it would store the emptied cache. Android
  // unmounts the app whenever it destroys the activity.
  useEffect(() => () => queueMicrotask(() => providerProps.client.clear()), [providerProps]);
  return providerProps;
}
