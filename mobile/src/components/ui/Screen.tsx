import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useStyles } from '../../styles/ui/Screen.styles';
import { OfflineBanner } from './OfflineBanner';

type Props = Readonly<{
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Puts the children in a padded, scrolling column. */
  isScrollable?: boolean;
  children: ReactNode;
}>;

export function Screen({ header, footer, isScrollable, children }: Props) {
  const styles = useStyles();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={styles.screen}>
      {header}
      {!!header && <OfflineBanner />}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {!!footer && (
        <View style={styles.footer}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}
