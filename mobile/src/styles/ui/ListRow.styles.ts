import { createStyles } from '../createStyles';

export const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: 8,
    // The negative margin moves the first row's divider outside its card, which clips it.
    marginTop: -1,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    // The card would also clip a focus ring outside the row.
    outlineOffset: -3,
  },
}));
