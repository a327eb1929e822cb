import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export type TouchableProps = Readonly<
  Omit<PressableProps, 'style' | 'onPress'> & {
    style?: StyleProp<ViewStyle>;
    onPress?: () => unknown;
  }
>;

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ style, onPress, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => void onPress?.()}
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.7 },
        props.disabled && { opacity: 0.5 },
      ]}
    />
  );
}
