import { Text, type TextProps } from 'react-native';
import type { ColorName, TYPOGRAPHY } from '../../styles/theme';
import { styles, useColorStyles } from '../../styles/ui/AppText.styles';

type Props = Readonly<
  TextProps & {
    variant?: keyof typeof TYPOGRAPHY;
    color?: ColorName;
    align?: 'center' | 'right';
    grow?: boolean;
  }
>;

export function AppText({ variant = 'body', color = 'text', align, grow, style, ...props }: Props) {
  const colorStyles = useColorStyles();
  const layout = grow ? styles.grow : styles.shrink;
  return (
    <Text
      {...props}
      style={[styles[variant], colorStyles[color], align && styles[align], layout, style]}
    />
  );
}
