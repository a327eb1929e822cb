import { useState, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { GRID_BREAKPOINT, RADII } from '../../styles/theme';
import { TOOLBAR_HEIGHT, useStyles } from '../../styles/ui/DetailLayout.styles';
import { Gallery } from '../media/Gallery';
import { BackButton } from './BackButton';
import { Row } from './Flex';
import { OfflineBanner } from './OfflineBanner';
import { Screen } from './Screen';

type Props = Readonly<{
  photos: readonly string[];
  actions: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}>;

/** A gallery with floating buttons, and the record's details beneath it. */
export function DetailLayout({ photos, actions, footer, children }: Props) {
  const styles = useStyles();
  const aspectRatio = useWindowDimensions().width < GRID_BREAKPOINT ? 4 / 3 : 16 / 9;
  const [bodyOffset, setBodyOffset] = useState(Infinity);
  // Over the text, the buttons need a bar behind them.
  const [isBodyUnderToolbar, setIsBodyUnderToolbar] = useState(false);
  return (
    <Screen footer={footer}>
      <View style={styles.statusBar} />
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsBodyUnderToolbar(nativeEvent.contentOffset.y + TOOLBAR_HEIGHT > bodyOffset)
        }
      >
        <View
          onLayout={({ nativeEvent }) => setBodyOffset(nativeEvent.layout.height - RADII.sheet)}
        >
          <Gallery photos={photos} aspectRatio={aspectRatio} bottomInset={RADII.sheet} />
        </View>
        <View style={styles.body}>
          <OfflineBanner />
          {children}
        </View>
      </ScrollView>
      <Row
        justify="space-between"
        style={[styles.toolbar, isBodyUnderToolbar && styles.opaqueToolbar]}
      >
        <BackButton />
        <Row gap={8}>{actions}</Row>
      </Row>
    </Screen>
  );
}
