import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../styles/theme';

const ARCH_PATH =
  'M14 84V46a36 36 0 0 1 72 0v38H72V46a22 22 0 0 0-44 0v38ZM39 84V58a11 11 0 0 1 22 0v26ZM8 88h84v6H8Z';

export function Logo({ size }: Readonly<{ size: number }>) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Path d={ARCH_PATH} fill={colors.accentText} />
    </Svg>
  );
}
