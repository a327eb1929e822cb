import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, type FieldProps } from './Field';
import { PickerButton } from './PickerButton';
import { SelectSheet, type SelectProps } from './SelectSheet';

export function SelectField<Value>({
  label,
  hint,
  error,
  ...selectProps
}: FieldProps & SelectProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Field label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        valueText={selectProps.options.find(({ value }) => value === selectProps.value)?.label}
        placeholder={t('common.choose')}
        icon="chevron-down"
        isInvalid={!!error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SelectSheet {...selectProps} title={label} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}
