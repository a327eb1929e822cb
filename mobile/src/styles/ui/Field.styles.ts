import { createStyles } from '../createStyles';
import { RADII, TOUCH_TARGET, TYPOGRAPHY } from '../theme';

export const useStyles = createStyles(({ colors }) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADII.field,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  // A burgundy border would look like the red of an error.
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 112, paddingVertical: 12, verticalAlign: 'top' },
}));
