import type { SearchCriteria } from '@cortile/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useSaveSearch } from '../../hooks/saved/useSavedSearches';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../styles/saved/SaveSearchBar.styles';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';

export function SaveSearchBar({ criteria }: Readonly<{ criteria: SearchCriteria }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isSaved, isSaving, saveSearch } = useSaveSearch(criteria);
  const prompt = t(isOnline ? 'saved.savePrompt' : 'saved.offlinePrompt');
  return (
    <Row gap={8} style={styles.bar}>
      <Icon
        name={isSaved ? 'notifications' : 'notifications-outline'}
        size={20}
        color="accentText"
      />
      <AppText variant="detail" aria-live="polite" grow>
        {isSaved ? t('saved.searchSaved') : prompt}
      </AppText>
      {isSaved ? (
        <Button
          variant="text"
          label={t('saved.manageSearches')}
          onPress={() => router.push('/saved?section=searches')}
        />
      ) : (
        <Button
          variant="text"
          label={t('saved.saveSearch')}
          disabled={!isOnline}
          isLoading={isSaving}
          onPress={saveSearch}
        />
      )}
    </Row>
  );
}
