import { Text, type TextProps } from 'react-native';
import { TYPOGRAPHY, useTheme, type ColorName } from '../../styles/theme';

type Props = Readonly<
  TextProps & {
    variant?: keyof typeof TYPOGRAPHY;
    color?: ColorName;
    align?: 'center' | 'right';
    grow?: boolean;
  }
>;

export function AppText({ variant = 'body', color = 'text', align, grow, style, ...props }: Props) {
  const { colors } = useTheme();
  const layout = grow ? { flex: 1 } : { flexShrink: 1 };
  return (
    <Text
      {...props}
      style={[TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, layout, style]}
    />
  );
}
