import type { CalendarDate } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatCalendarDate } from '../../utils/format';
import { DateSheet, type DateRange } from './DateSheet';
import { Field, type FieldProps } from './Field';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { PickerButton } from './PickerButton';

export type DateFieldProps = FieldProps &
  Readonly<{
    value: CalendarDate | null;
    onChange: (value: CalendarDate | null) => void;
    placeholder?: string;
    isClearable?: boolean;
    range?: DateRange;
  }>;

export function DateField({
  value,
  onChange,
  placeholder,
  isClearable,
  range,
  ...field
}: DateFieldProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <Field {...field}>
      <Row gap={8}>
        <Column grow>
          <PickerButton
            label={field.label}
            valueText={value ? formatCalendarDate(value) : undefined}
            placeholder={placeholder ?? t('common.choose')}
            icon="calendar-outline"
            isInvalid={!!field.error}
            onPress={() => setIsOpen(true)}
          />
        </Column>
        {isClearable && value !== null && (
          <IconButton
            icon="close"
            variant="muted"
            label={t('common.clearDate')}
            onPress={() => onChange(null)}
          />
        )}
      </Row>
      {isOpen && (
        <DateSheet
          title={field.label}
          value={value}
          range={range}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
