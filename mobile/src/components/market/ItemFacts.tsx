import type { MarketItem } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { FactGrid } from '../ui/FactGrid';
import { Column } from '../ui/Flex';

export function ItemFacts({ item }: Readonly<{ item: MarketItem }>) {
  const { t } = useTranslation();
  const { condition, swapAccepted, course, isbn } = item;
  return (
    <Column gap={8}>
      <FactGrid
        facts={[
          { label: t('market.condition'), value: t(`market.conditions.${condition}`) },
          { label: t('market.swapAccepted'), value: t(swapAccepted ? 'common.yes' : 'common.no') },
        ]}
      />
      {(course ?? isbn) !== null && (
        <FactGrid
          facts={[
            { label: t('market.course'), value: course },
            { label: t('market.isbn'), value: isbn },
          ]}
        />
      )}
    </Column>
  );
}
