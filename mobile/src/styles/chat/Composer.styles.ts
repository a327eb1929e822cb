import { createStyles } from '../createStyles';
import { TOUCH_TARGET, TYPOGRAPHY } from '../theme';

const MAX_LINE_COUNT = 6;
const VERTICAL_PADDING = (TOUCH_TARGET - TYPOGRAPHY.body.lineHeight) / 2;

export const useStyles = createStyles(({ colors }) => {
  const pill = {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 16,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: colors.surfaceMuted,
  };
  return {
    input: {
      ...pill,
      ...TYPOGRAPHY.body,
      maxHeight: MAX_LINE_COUNT * TYPOGRAPHY.body.lineHeight + 2 * VERTICAL_PADDING,
      paddingTop: VERTICAL_PADDING,
      paddingBottom: VERTICAL_PADDING,
      color: colors.text,
      // A phone's input grows with its text by itself; a browser's needs this property.
      fieldSizing: 'content',
    },
    recordingStatus: pill,
    timer: { flexShrink: 0, fontVariant: ['tabular-nums'] },
    heldButton: { transform: [{ scale: 1.25 }] },
    spinner: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  };
});
