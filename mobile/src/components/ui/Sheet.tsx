import BottomSheet, { BottomSheetScrollView, BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useState, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, TextInput, useWindowDimensions, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useTheme } from '../../styles/theme';
import { useStyles } from '../../styles/ui/Sheet.styles';
import { AppText } from './AppText';
import { InputComponentContext, type BaseInputProps } from './BaseInput';
import { Row } from './Flex';
import { IconButton } from './IconButton';
import { ToneScope } from './ThemeProvider';

type Props = Readonly<{
  title: string;
  onClose: () => void;
  /** A fixed height, for content whose length changes as the user types. */
  isTall?: boolean;
  /** A row of buttons that stays in view while the content scrolls. */
  footer?: ReactNode;
  children: ReactNode;
}>;

const ANIMATION = { duration: 200 };
const MAX_HEIGHT_RATIO = 0.9;
const TALL_SNAP_POINTS = [`${MAX_HEIGHT_RATIO * 100}%`];

// BottomSheetTextInput throws on blur in a browser.
const SheetInput = (
  Platform.OS === 'web' ? TextInput : BottomSheetTextInput
) as ComponentType<BaseInputProps>;

/** Through this, a nested sheet hides the sheet beneath it from screen readers. */
const ParentSheetContext = createContext<((isCovered: boolean) => void) | null>(null);

// The library's own handle and background announce themselves as sliders.
function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

/** Open while mounted. The modal traps focus, and closes on Escape and on Android's back button. */
export function Sheet({ title, onClose, isTall, footer, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { insets } = useTheme();
  const { height } = useWindowDimensions();
  const [isCovered, setIsCovered] = useState(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const setIsParentCovered = use(ParentSheetContext);

  useEffect(() => {
    setIsParentCovered?.(true);
    return () => setIsParentCovered?.(false);
  }, [setIsParentCovered]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={title}
      aria-hidden={isCovered}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          accessible={false}
          accessibilityRole="none"
          accessibilityLabel={null}
          animationConfigs={ANIMATION}
          backgroundComponent={SheetBackground}
          handleComponent={SheetHandle}
          enablePanDownToClose
          enableDynamicSizing={!isTall}
          snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
          maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
          topInset={insets.top}
          keyboardBlurBehavior="restore"
          onClose={onClose}
          style={styles.sheet}
        >
          <ToneScope tone="primary">
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.content, !!footer && styles.contentAboveFooter]}
              // A browser then scrolls a focused control clear of the footer.
              style={{ scrollPaddingBottom: footerHeight } as ViewStyle}
            >
              <Row gap={8}>
                <AppText role="heading" variant="heading" grow>
                  {title}
                </AppText>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </Row>
              <InputComponentContext value={SheetInput}>
                <ParentSheetContext value={setIsCovered}>{children}</ParentSheetContext>
              </InputComponentContext>
              {!!footer && <View style={{ height: footerHeight }} />}
            </BottomSheetScrollView>
            {/* The library sizes the sheet by its scroll content, so the footer overlaps a spacer there. */}
            {!!footer && (
              <Row
                gap={8}
                onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
                style={[styles.footer, { marginTop: -footerHeight }]}
              >
                {footer}
              </Row>
            )}
          </ToneScope>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}
