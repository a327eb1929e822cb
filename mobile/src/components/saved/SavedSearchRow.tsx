import type { SavedSearch } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useSavedSearchActions } from '../../hooks/saved/useSavedSearches';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStyles } from '../../styles/saved/SavedSearchRow.styles';
import { describeSearch } from '../../utils/saved/searchText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Column } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

const ICON_BY_TARGET_TYPE = { listing: 'home-outline', item: 'pricetags-outline' } as const;

export function SavedSearchRow({ search }: Readonly<{ search: SavedSearch }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOnline = useIsOnline();
  const { isDeleting, openSearch, deleteSearch } = useSavedSearchActions(search);
  const { title, summary } = describeSearch(search);
  return (
    <Card style={styles.card}>
      <Touchable role="link" onPress={openSearch} style={styles.link}>
        <Icon name={ICON_BY_TARGET_TYPE[search.targetType]} color="accentText" />
        <Column gap={2} grow>
          <AppText variant="cardTitle" numberOfLines={2}>
            {title}
          </AppText>
          {!!summary && (
            <AppText variant="caption" color="textMuted" numberOfLines={3}>
              {summary}
            </AppText>
          )}
        </Column>
      </Touchable>
      <IconButton
        icon="trash-outline"
        variant="plain"
        color="textMuted"
        label={t('saved.deleteSearch', { title })}
        disabled={!isOnline || isDeleting}
        onPress={deleteSearch}
      />
    </Card>
  );
}
