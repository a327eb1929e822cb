import type { KeyboardEvent } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export type TouchableProps = Readonly<
  Omit<PressableProps, 'style' | 'onPress'> & {
    style?: StyleProp<ViewStyle>;
    onPress?: () => unknown;
  }
>;

// react-native-web handles Space only for the `button` role.
const SPACE_ROLES = new Set<TouchableProps['role']>(['checkbox', 'radio', 'switch', 'tab']);

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  function handleKeyDown(event: KeyboardEvent) {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...props}
      {...(Platform.OS === 'web' && SPACE_ROLES.has(props.role) && { onKeyDown: handleKeyDown })}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
