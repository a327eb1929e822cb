import { MAX_SAVED_SEARCH_COUNT, type SavedSearch } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSavedSearches } from '../../hooks/saved/useSavedSearches';
import { AppText } from '../ui/AppText';
import { PagedList } from '../ui/PagedList';
import { SavedSearchRow } from './SavedSearchRow';

const ROW_HEIGHT = 66;

function renderSearchRow(search: SavedSearch) {
  return <SavedSearchRow search={search} />;
}

export function SavedSearchList() {
  const { t } = useTranslation();
  const searches = useSavedSearches();
  const searchCount = searches.data?.length ?? 0;
  const header = (
    <AppText variant="detail" color="textMuted">
      {t('saved.searchUsage', { searchCount, max: MAX_SAVED_SEARCH_COUNT })}
    </AppText>
  );
  return (
    <PagedList
      list={searches}
      renderRow={renderSearchRow}
      rowHeight={ROW_HEIGHT}
      gridColumnCount={1}
      header={searchCount > 0 ? header : undefined}
      emptyState={{
        icon: 'notifications-outline',
        title: t('saved.noSearches'),
        message: t('saved.noSearchesMessage'),
        action: { label: t('saved.browseHousing'), onPress: () => router.dismissTo('/') },
      }}
    />
  );
}
