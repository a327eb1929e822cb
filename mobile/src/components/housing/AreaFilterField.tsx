import { getCityAreas, getNearbyAreaIds, MAX_FILTER_AREAS, type City } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/profile/useCurrentUser';
import { getAreaName } from '../../utils/housing/listingText';
import { toggleValue } from '../../utils/toggleValue';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';
import { Row } from '../ui/Flex';
import { AreaPickerSheet } from './AreaPickerSheet';

const SUGGESTED_AREA_COUNT = 2;

type Props = Readonly<{ city: City; areaIds: string[]; onChange: (areaIds: string[]) => void }>;

export function AreaFilterField({ city, areaIds, onChange }: Props) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const nearbyIds = getNearbyAreaIds(city, useCurrentUser().universityId);
  const isNearbySelected =
    nearbyIds.length > 0 &&
    areaIds.length === nearbyIds.length &&
    nearbyIds.every((id) => areaIds.includes(id));
  const suggestedIds = getCityAreas(city)
    .slice(0, SUGGESTED_AREA_COUNT)
    .map(({ id }) => id);
  const chipIds = new Set([
    ...(areaIds.length < MAX_FILTER_AREAS ? suggestedIds : []),
    ...(isNearbySelected ? [] : areaIds),
  ]);
  const chosenIds = isNearbySelected ? [] : areaIds;

  function handlePickerClose(pickedIds: string[]) {
    setIsPickerOpen(false);
    onChange(pickedIds);
  }

  return (
    <Field label={t('housing.area')}>
      <Row wrap style={{ columnGap: 8 }}>
        {nearbyIds.length > 0 && (
          <Chip
            role="checkbox"
            label={t('housing.nearUniversity')}
            isSelected={isNearbySelected}
            onPress={() => onChange(isNearbySelected ? [] : nearbyIds)}
          />
        )}
        {[...chipIds].map((areaId) => (
          <Chip
            key={areaId}
            role="checkbox"
            label={getAreaName(areaId)}
            isSelected={chosenIds.includes(areaId)}
            onPress={() => onChange(toggleValue(chosenIds, areaId))}
          />
        ))}
        <Chip label={t('housing.allAreas')} onPress={() => setIsPickerOpen(true)} />
      </Row>
      {isPickerOpen && (
        <AreaPickerSheet city={city} initialAreaIds={areaIds} onClose={handlePickerClose} />
      )}
    </Field>
  );
}
