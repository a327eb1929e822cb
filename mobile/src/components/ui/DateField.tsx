import { toCalendarDate, toLocalDate, type CalendarDate } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DatePickerModal } from 'react-native-paper-dates';
import { formatCalendarDate } from '../../utils/format';
import { Field, type FieldProps } from './Field';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { PaperScope } from './PaperScope';
import { PickerButton } from './PickerButton';

export type DateFieldProps = FieldProps &
  Readonly<{
    value: CalendarDate | null;
    onChange: (value: CalendarDate | null) => void;
    placeholder?: string;
    isClearable?: boolean;
    /** The selectable dates, inclusive. */
    range?: { min: CalendarDate; max: CalendarDate };
  }>;

export function DateField({
  value,
  onChange,
  placeholder,
  isClearable,
  range,
  ...field
}: DateFieldProps) {
  const { t, i18n } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect({ date }: { date: Date | undefined }) {
    setIsOpen(false);
    if (date) onChange(toCalendarDate(date));
  }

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
        <PaperScope>
          <DatePickerModal
            visible
            mode="single"
            locale={i18n.language}
            label={field.label}
            date={value ? toLocalDate(value) : undefined}
            validRange={
              range && { startDate: toLocalDate(range.min), endDate: toLocalDate(range.max) }
            }
            startYear={2020}
            endYear={2099}
            startWeekOnMonday
            allowEditing={false}
            onChange={handleSelect}
            onConfirm={handleSelect}
            onDismiss={() => setIsOpen(false)}
          />
        </PaperScope>
      )}
    </Field>
  );
}
