import { createStyles } from '../createStyles';
import { GUTTER } from '../theme';

export const useStyles = createStyles(() => ({
  scroll: { flexGrow: 0, flexShrink: 0 },
  scrollContent: { paddingHorizontal: GUTTER },
  group: { flexDirection: 'row', columnGap: 8 },
  wrapped: { flexWrap: 'wrap' },
}));
