import { createStyles } from '../createStyles';

export const useStyles = createStyles(() => ({
  messageButton: { maxWidth: 440 },
}));
