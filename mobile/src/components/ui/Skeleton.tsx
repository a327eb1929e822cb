import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/Skeleton.styles';

/** `heights` are those of the blocks that stand for the content, top to bottom. */
export function Skeleton({ heights }: Readonly<{ heights: readonly number[] }>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label={t('common.loading')} style={styles.container}>
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </View>
  );
}
