import { useWindowDimensions } from 'react-native';
import { COLUMN, GRID_MAX_WIDTH, GUTTER } from '../../styles/theme';
import { BUTTON_SIZE, useStyles } from '../../styles/ui/AddButton.styles';
import type { Action } from '../../types/ui';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

type Props = Readonly<Action & { isWide?: boolean }>;

/** The floating "+" button. In a window with room for it, it sits beside the content. */
export function AddButton({ label, onPress, isWide }: Props) {
  const styles = useStyles();
  const margin = (useWindowDimensions().width - (isWide ? GRID_MAX_WIDTH : COLUMN.maxWidth)) / 2;
  const right = Math.max(GUTTER, margin - BUTTON_SIZE);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { right }]}>
      <Icon name="add" size={30} color="onAction" />
    </Touchable>
  );
}
