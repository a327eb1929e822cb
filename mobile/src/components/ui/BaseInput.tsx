import { createContext, createElement, use, type ComponentType, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Field.styles';

export type BaseInputProps = Readonly<TextInputProps & { ref?: Ref<TextInput> }>;

/** A sheet provides its own input component, which lifts the sheet above the keyboard. */
export const InputComponentContext = createContext<ComponentType<BaseInputProps>>(TextInput);

export function BaseInput({ style, ...props }: BaseInputProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return createElement(use(InputComponentContext), {
    placeholderTextColor: colors.placeholder,
    ...props,
    style: [styles.input, props.multiline && styles.multiline, style],
  });
}
