import { View } from 'react-native';
import { useStyles } from '../../styles/ui/Chip.styles';
import type { Action, IconName } from '../../types/ui';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<
  Action & {
    role?: 'button' | 'radio' | 'checkbox';
    isSelected?: boolean;
    icon?: IconName;
    trailingIcon?: IconName;
    accessibilityLabel?: string;
  }
>;

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  accessibilityLabel,
}: Props) {
  const styles = useStyles();
  const color = isSelected ? 'onAction' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant={isSelected ? 'bodyBold' : 'body'} color={color} numberOfLines={1}>
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
