import { useStyles } from '../../styles/feed/CountButton.styles';
import type { ColorName } from '../../styles/theme';
import type { Action, IconName } from '../../types/ui';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = Readonly<Action & { icon: IconName; count: number; color?: ColorName }>;

export function CountButton({ icon, count, color = 'text', label, onPress }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color} />
      {count > 0 && (
        <AppText variant="label" color={color}>
          {count}
        </AppText>
      )}
    </Touchable>
  );
}
