import type { ReactNode } from 'react';
import type { FieldPath, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Column, Row } from './Flex';
import { FormAmountField } from './FormFields';
import { Sheet } from './Sheet';

const PRICE_FIELDS = ['minPrice', 'maxPrice'] as const;

type PriceTexts = Record<(typeof PRICE_FIELDS)[number], string>;

type Props<Values extends PriceTexts, Filters> = Readonly<{
  form: UseFormReturn<Values, unknown, Filters>;
  emptyValues: Values;
  priceLabels: PriceTexts;
  applyLabel: string;
  onApply: (filters: Filters) => void;
  onClose: () => void;
  /** The fields below the price range. */
  children: ReactNode;
}>;

export function FilterSheet<Values extends PriceTexts, Filters>(props: Props<Values, Filters>) {
  const { form, emptyValues, priceLabels, applyLabel, onApply, onClose, children } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      <Button
        variant="outlined"
        label={t('common.clear')}
        onPress={() => form.reset(emptyValues)}
      />
      <Button label={applyLabel} onPress={form.handleSubmit(onApply)} grow />
    </>
  );
  return (
    <Sheet title={t('common.filters')} onClose={onClose} footer={footer}>
      <Row gap={12} align="flex-start">
        {PRICE_FIELDS.map((name) => (
          <Column key={name} grow>
            <FormAmountField
              form={form}
              name={name as FieldPath<Values>}
              label={priceLabels[name]}
            />
          </Column>
        ))}
      </Row>
      {children}
    </Sheet>
  );
}
