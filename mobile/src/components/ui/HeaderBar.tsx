import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../styles/ui/HeaderBar.styles';
import { ToneScope } from './ThemeProvider';

type Props = Readonly<{ isWide?: boolean; children: ReactNode }>;

export function HeaderBar({ isWide, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View style={[styles.content, isWide && styles.wide]}>
        <ToneScope tone="primary">{children}</ToneScope>
      </View>
    </View>
  );
}
