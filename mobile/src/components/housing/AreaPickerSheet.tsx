import { MAX_FILTER_AREAS, type City } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getAreaOptions } from '../../utils/housing/listingText';
import { toggleValue } from '../../utils/toggleValue';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { OptionList } from '../ui/OptionList';
import { Sheet } from '../ui/Sheet';

type Props = Readonly<{
  city: City;
  initialAreaIds: string[];
  onClose: (areaIds: string[]) => void;
}>;

/** Reports the selection however it is closed, so that a swipe down loses nothing. */
export function AreaPickerSheet({ city, initialAreaIds, onClose }: Props) {
  const { t } = useTranslation();
  const [areaIds, setAreaIds] = useState(initialAreaIds);
  const handleClose = () => onClose(areaIds);
  const footer = (
    <>
      <AppText color="textMuted" grow>
        {areaIds.length < MAX_FILTER_AREAS
          ? t('housing.selectedAreas', { count: areaIds.length })
          : t('housing.areaLimit', { max: MAX_FILTER_AREAS })}
      </AppText>
      {areaIds.length > 0 && (
        <Button variant="text" label={t('common.clear')} onPress={() => setAreaIds([])} />
      )}
      <Button label={t('common.done')} onPress={handleClose} />
    </>
  );
  return (
    <Sheet title={t('housing.areas')} onClose={handleClose} footer={footer} isTall>
      <OptionList
        role="checkbox"
        options={getAreaOptions(city)}
        selectedValues={areaIds}
        maxSelectedCount={MAX_FILTER_AREAS}
        onSelect={(areaId) => setAreaIds(toggleValue(areaIds, areaId))}
      />
    </Sheet>
  );
}
