import type { City } from '@cortile/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CitySwitch } from './CitySwitch';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { TabHeader } from './TabHeader';

type Props = Readonly<{
  title: string;
  city: City;
  filterCount: number;
  onCityChange: (city: City) => void;
  onOpenFilters: () => void;
  /** A `SearchBar` or a `SearchButton`. */
  children: ReactNode;
}>;

/** The header of a tab that browses one city. */
export function SearchHeader(props: Props) {
  const { title, city, filterCount, onCityChange, onOpenFilters, children } = props;
  const { t } = useTranslation();
  return (
    <TabHeader title={title} actions={<CitySwitch city={city} onChange={onCityChange} />} isWide>
      <Row gap={8}>
        {children}
        <IconButton
          icon="options-outline"
          label={t('common.filters')}
          badgeCount={filterCount}
          onPress={onOpenFilters}
        />
      </Row>
    </TabHeader>
  );
}
