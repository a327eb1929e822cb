import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Button.styles';
import type { Action, IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export type ButtonProps = Readonly<
  Action & {
    variant?: 'filled' | 'outlined' | 'text';
    icon?: IconName;
    disabled?: boolean;
    isLoading?: boolean;
    grow?: boolean;
  }
>;

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  disabled,
  isLoading,
  grow,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = variant === 'filled' ? 'onAction' : 'accentText';
  return (
    <Touchable
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[variant], grow && styles.grow]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant={variant === 'text' ? 'bodyBold' : 'cardTitle'} color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}
