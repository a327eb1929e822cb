import { createStyles } from '../createStyles';

export const useStyles = createStyles(() => ({
  photo: { width: '100%', aspectRatio: 2.1 },
  tags: { position: 'absolute', top: 12, left: 12 },
  favoriteButton: { position: 'absolute', top: 8, right: 8 },
  details: { gap: 2, paddingHorizontal: 14, paddingVertical: 12 },
}));
