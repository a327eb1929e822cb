import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { CENTERED, useTheme, type ColorName } from '../../styles/theme';
import type { IconName } from '../../types/ui';

type Props = Readonly<{ name: IconName; size?: number; color?: ColorName }>;

/** Decorative. The fixed box keeps the layout still while the icon font loads. */
export function Icon({ name, size = 22, color = 'text' }: Props) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[CENTERED, { width: size, height: size }]}>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
