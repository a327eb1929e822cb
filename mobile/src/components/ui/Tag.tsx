import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Tag.styles';
import { AppText } from './AppText';

export const STATUS_COLORS = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  success: { background: 'successContainer', foreground: 'onSuccessContainer' },
  warning: { background: 'warningContainer', foreground: 'onWarningContainer' },
  highlight: { background: 'highlight', foreground: 'onHighlight' },
  overlay: { background: 'overlay', foreground: 'onPrimary' },
} as const;

type Props = Readonly<{ label: string; variant?: keyof typeof STATUS_COLORS }>;

export function Tag({ label, variant = 'neutral' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { background, foreground } = STATUS_COLORS[variant];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <AppText variant="captionBold" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}
