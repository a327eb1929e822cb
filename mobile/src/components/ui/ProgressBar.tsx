import { View } from 'react-native';
import { useStyles } from '../../styles/ui/ProgressBar.styles';

type Props = Readonly<{ label: string; fraction: number }>;

/** For use on a dark surface. */
export function ProgressBar({ label, fraction }: Props) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.track}>
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}
