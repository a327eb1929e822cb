import { StyleSheet } from 'react-native';
import { createStyles } from '../createStyles';
import { TYPOGRAPHY } from '../theme';

// In a browser these become CSS classes, whereas an inline style is compiled at every render.
export const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});

export const useColorStyles = createStyles(({ colors }) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);
