import {
  useController,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type { Option } from '../../types/ui';
import { getIssueMessage } from '../../utils/messages';
import { ChipGroup } from './ChipGroup';
import { DateField, type DateFieldProps } from './DateField';
import { Field, type FieldProps } from './Field';
import { SelectField } from './SelectField';
import { SwitchRow } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

// Each component binds one primitive to a field of a form from `useSchemaForm`.
type Binding<Values extends FieldValues, Output> = Readonly<{
  form: UseFormReturn<Values, unknown, Output>;
  name: FieldPath<Values>;
}>;

type ChoiceProps = FieldProps & Readonly<{ options: readonly Option<unknown>[] }>;

function useBinding<Values extends FieldValues, Output>({ form, name }: Binding<Values, Output>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const error = getIssueMessage(fieldState.error?.message);
  return { value: field.value, onChange: field.onChange, registerInput: field.ref, error };
}

export function FormTextField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  const { value, onChange, registerInput, error } = useBinding({ form, name });
  return (
    <TextField {...props} ref={registerInput} value={value} onChangeText={onChange} error={error} />
  );
}

export function FormAmountField<Values extends FieldValues, Output>(
  props: Binding<Values, Output> & TextFieldProps,
) {
  return <FormTextField prefix="€" inputMode="decimal" {...props} />;
}

export function FormChipField<Values extends FieldValues, Output>({
  label,
  hint,
  options,
  ...binding
}: Binding<Values, Output> & ChoiceProps) {
  const { value, onChange, error } = useBinding(binding);
  return (
    <Field label={label} hint={hint} error={error}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </Field>
  );
}

export function FormSelectField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: Binding<Values, Output> & ChoiceProps) {
  const { value, onChange, error } = useBinding({ form, name });
  return <SelectField {...props} value={value} onChange={onChange} error={error} />;
}

export function FormSwitchField<Values extends FieldValues, Output>({
  label,
  ...binding
}: Binding<Values, Output> & Readonly<{ label: string }>) {
  const { value, onChange } = useBinding(binding);
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}

export function FormDateField<Values extends FieldValues, Output>({
  form,
  name,
  ...props
}: Binding<Values, Output> & Omit<DateFieldProps, 'value' | 'onChange'>) {
  const { value, onChange, error } = useBinding({ form, name });
  return <DateField {...props} value={value} onChange={onChange} error={error} />;
}
