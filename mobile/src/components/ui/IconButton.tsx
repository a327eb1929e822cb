import { View } from 'react-native';
import type { ColorName } from '../../styles/theme';
import { useStyles } from '../../styles/ui/IconButton.styles';
import type { IconName } from '../../types/ui';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps &
  Readonly<{
    icon: IconName;
    label: string;
    variant?: 'surface' | 'muted' | 'filled' | 'plain';
    color?: ColorName;
    badgeCount?: number;
  }>;

export function IconButton({
  icon,
  label,
  variant = 'surface',
  color,
  badgeCount = 0,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, styles[variant], style]}>
      <Icon name={icon} color={color ?? (variant === 'filled' ? 'onAction' : 'text')} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}
