import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FavoriteItemList } from '../../components/saved/FavoriteItemList';
import { FavoriteListingList } from '../../components/saved/FavoriteListingList';
import { SavedSearchList } from '../../components/saved/SavedSearchList';
import { ChipGroup } from '../../components/ui/ChipGroup';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useStyles } from '../../styles/saved/SavedScreen.styles';

const SECTIONS = ['listings', 'items', 'searches'] as const;
const LISTS = { listings: FavoriteListingList, items: FavoriteItemList, searches: SavedSearchList };

export function SavedScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const parameters = useLocalSearchParams();
  const section = SECTIONS.find((name) => name === parameters.section) ?? 'listings';
  const List = LISTS[section];
  return (
    <Screen header={<ScreenHeader title={t('saved.title')} isWide />}>
      <View style={styles.sections}>
        <ChipGroup
          isScrollable
          label={t('saved.title')}
          options={SECTIONS.map((value) => ({ value, label: t(`saved.sections.${value}`) }))}
          value={section}
          onChange={(value) => router.setParams({ section: value })}
        />
      </View>
      <List />
    </Screen>
  );
}
