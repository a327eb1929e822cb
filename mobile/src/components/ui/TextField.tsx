import { useState } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/Field.styles';
import { AppText } from './AppText';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { Field, type FieldProps } from './Field';

export type TextFieldProps = BaseInputProps &
  FieldProps &
  Readonly<{
    prefix?: string;
    /** Shows a counter. Unlike `maxLength`, it never cuts pasted text. */
    lengthLimit?: number;
  }>;

export function TextField({
  label,
  hint,
  error,
  prefix,
  lengthLimit,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = lengthLimit ? `${inputProps.value?.length ?? 0}/${lengthLimit}` : undefined;
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, !!error && styles.invalid]}>
        {!!prefix && <AppText color="textMuted">{prefix}</AppText>}
        <BaseInput
          aria-label={label}
          aria-invalid={!!error}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
        />
      </View>
    </Field>
  );
}
