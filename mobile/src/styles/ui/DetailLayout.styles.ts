import { createStyles } from '../createStyles';
import { COLUMN, GUTTER, RADII, TOUCH_TARGET } from '../theme';

export const TOOLBAR_HEIGHT = TOUCH_TARGET + 2 * GUTTER;

export const useStyles = createStyles(({ colors, insets }) => ({
  content: { ...COLUMN, paddingBottom: insets.bottom },
  body: {
    gap: 12,
    marginTop: -RADII.sheet,
    padding: GUTTER,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  statusBar: { height: insets.top, backgroundColor: colors.primary },
  toolbar: {
    ...COLUMN,
    position: 'absolute',
    top: insets.top,
    padding: GUTTER,
    pointerEvents: 'box-none',
  },
  opaqueToolbar: {
    borderBottomLeftRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.primary,
    pointerEvents: 'auto',
  },
}));
