import { getCriteriaKey, type SavedSearch, type SearchCriteria } from '@cortile/domain';
import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { requestNotificationPermissionOnce } from '../../services/notifications/permissionPrompt';
import {
  createSavedSearch,
  deleteSavedSearch,
  fetchIsSearchSaved,
  fetchSavedSearchPage,
} from '../../services/saved/savedSearchService';
import { requestConfirmation } from '../../stores/confirmationStore';
import { useHousingSearchStore } from '../../stores/housing/housingSearchStore';
import { updateMarketSearch } from '../../stores/market/marketSearchStore';
import { describeSearch } from '../../utils/saved/searchText';
import { showToast } from '../../utils/toast';
import { useUserId } from '../auth/useUserId';
import { refreshLists, replaceListRow } from '../listCache';
import { useDebouncedValue } from '../useDebouncedValue';
import { usePagedList } from '../usePagedList';

const SAVED_SEARCHES_KEY = ['savedSearches'] as const;

const getIsSavedKey = (criteriaKey: string) => ['isSearchSaved', criteriaKey];

async function storeIsSaved(queryClient: QueryClient, criteriaKey: string, isSaved: boolean) {
  await queryClient.cancelQueries({ queryKey: getIsSavedKey(criteriaKey) });
  queryClient.setQueryData(getIsSavedKey(criteriaKey), isSaved);
  void refreshLists(queryClient, SAVED_SEARCHES_KEY);
}

export function useSavedSearches() {
  const userId = useUserId();
  return usePagedList(SAVED_SEARCHES_KEY, () => fetchSavedSearchPage(userId));
}

/** `criteria` can change on every keystroke, so the look-up waits for a pause. */
export function useSaveSearch(criteria: SearchCriteria) {
  const queryClient = useQueryClient();
  const userId = useUserId();
  const criteriaKey = getCriteriaKey(criteria);
  const debouncedKey = useDebouncedValue(criteriaKey);
  const { data: isSaved = false } = useQuery({
    queryKey: getIsSavedKey(criteriaKey),
    queryFn: () => fetchIsSearchSaved(userId, criteriaKey),
    enabled: debouncedKey === criteriaKey,
    meta: { isTransient: true },
  });
  const { mutate, isPending } = useMutation({
    mutationFn: (savedCriteria: SearchCriteria) => createSavedSearch(userId, savedCriteria),
    async onSuccess(_result, savedCriteria) {
      await storeIsSaved(queryClient, getCriteriaKey(savedCriteria), true);
      void requestNotificationPermissionOnce();
    },
  });
  return { isSaved, isSaving: isPending, saveSearch: () => mutate(criteria) };
}

export function useSavedSearchActions(search: SavedSearch) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const userId = useUserId();
  const { mutate, isPending } = useMutation({
    mutationFn: (deletedSearch: SavedSearch) => deleteSavedSearch(userId, deletedSearch),
    async onSuccess(_result, { id, criteriaKey }) {
      replaceListRow(queryClient, SAVED_SEARCHES_KEY, id, null);
      await storeIsSaved(queryClient, criteriaKey, false);
      showToast(t('saved.searchDeleted'));
    },
  });

  function openSearch() {
    const { targetType, city, filters, criteriaKey } = search;
    queryClient.setQueryData(getIsSavedKey(criteriaKey), true);
    if (targetType === 'listing') {
      useHousingSearchStore.setState({ city, filters, sort: 'newest' });
      router.dismissTo('/');
    } else {
      updateMarketSearch({ ...filters, city, sort: 'newest' });
      router.dismissTo('/market');
    }
  }

  async function deleteSearch() {
    const isConfirmed = await requestConfirmation({
      title: t('saved.deleteSearchTitle'),
      message: t('saved.deleteSearchMessage', { title: describeSearch(search).title }),
      confirmLabel: t('common.delete'),
    });
    if (isConfirmed) mutate(search);
  }

  return { isDeleting: isPending, openSearch, deleteSearch };
}
