import type { City } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCityOptions } from '../../utils/cityOptions';
import { Chip } from './Chip';
import { SelectSheet } from './SelectSheet';

type Props = Readonly<{ city: City; onChange: (city: City) => void }>;

export function CitySwitch({ city, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const cityName = t(`cities.${city}`);
  return (
    <>
      <Chip
        label={cityName}
        accessibilityLabel={`${t('common.city')}: ${cityName}`}
        icon="location"
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('common.city')}
          options={getCityOptions()}
          value={city}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
