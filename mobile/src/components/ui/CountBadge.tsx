import { View } from 'react-native';
import { useStyles } from '../../styles/ui/CountBadge.styles';
import { AppText } from './AppText';

type Props = Readonly<{ count: number; maxCount?: number }>;

export function CountBadge({ count, maxCount = 9 }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.badge}>
      <AppText variant="captionBold" color="background" maxFontSizeMultiplier={1.3}>
        {count > maxCount ? `${maxCount}+` : count}
      </AppText>
    </View>
  );
}
