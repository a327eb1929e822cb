import { useStyles } from '../../styles/ui/AddButton.styles';
import type { Action } from '../../types/ui';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The floating "+" button. */
export function AddButton({ label, onPress }: Readonly<Action>) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add" size={30} color="onAction" />
    </Touchable>
  );
}
