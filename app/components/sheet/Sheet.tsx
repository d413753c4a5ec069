import BottomSheet, {
  BottomSheetFooter,
  BottomSheetScrollView,
  type BottomSheetFooterProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_IN, FADE_OUT } from 'app/components/fadeAnimations';
import { useBackButton } from 'app/components/hooks/useBackButton';
import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { IconButton } from 'app/components/IconButton';
import { useReduceMotion } from 'app/components/ReduceMotionProvider';
import { Text } from 'app/components/Text';
import { layout } from 'app/theme/layout';
import { PaletteContext, usePalette } from 'app/theme/palette';
import { sharedStyles } from 'app/theme/sharedStyles';

import { useSheetRegistration } from './SheetHost';

const MAX_SHEET_WIDTH = 520;
const SHEET_PADDING = 20;

/** The library takes the footer as a component, which would remount if it closed over a prop. */
const FooterContext = createContext<ReactNode>(null);

interface SheetProps {
  title: string;
  description?: string;
  /** Called by the close button, a drag, a tap outside or Back. The owner then unmounts the sheet. */
  onClose: () => void;
  /** The main button, which stays visible while children scroll. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet that is open for as long as it is mounted. */
export function Sheet({ title, description, onClose, footer, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReduceMotion();
  useSheetRegistration();
  useBackButton(onClose);
  const { height: footerHeight, handleLayout } = useLayoutSize();
  const topInset = insets.top + layout.gap;
  const bottomPadding = insets.bottom + layout.margin;
  const footerView = footer && (
    <View
      onLayout={handleLayout}
      style={[styles.footer, { paddingBottom: bottomPadding, backgroundColor: palette.surface }]}
    >
      {footer}
    </View>
  );

  return (
    <Portal>
      <PaletteContext value={palette}>
        <Animated.View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          entering={FADE_IN}
          exiting={FADE_OUT}
          style={StyleSheet.absoluteFill}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={() => onClose()}
            style={[StyleSheet.absoluteFill, { backgroundColor: palette.backdrop }]}
          />
          <FooterContext value={footerView}>
            <BottomSheet
              accessible={false}
              accessibilityLabel={null}
              accessibilityRole={null}
              animateOnMount={!isMotionReduced}
              enablePanDownToClose
              // A sideways drag belongs to a slider in the sheet.
              activeOffsetY={[-8, 8]}
              failOffsetX={[-8, 8]}
              keyboardBlurBehavior="restore"
              topInset={topInset}
              maxDynamicContentSize={height - topInset}
              onClose={onClose}
              backgroundComponent={SheetBackground}
              handleComponent={SheetHandle}
              footerComponent={SheetFooter}
              style={{ marginHorizontal: Math.max(0, (width - MAX_SHEET_WIDTH) / 2) }}
            >
              <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                  style={[styles.content, { paddingBottom: footer ? footerHeight : bottomPadding }]}
                >
                  <View style={styles.header}>
                    <View style={styles.titleRow}>
                      <Text role="heading" variant="heading" style={styles.title}>
                        {title}
                      </Text>
                      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
                    </View>
                    {description !== undefined && <Text color="textMuted">{description}</Text>}
                  </View>
                  {children}
                </View>
              </BottomSheetScrollView>
            </BottomSheet>
          </FooterContext>
        </Animated.View>
      </PaletteContext>
    </Portal>
  );
}

function SheetFooter(props: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...props}>{useContext(FooterContext)}</BottomSheetFooter>;
}

// The library's own handle and background have English accessibility labels.

function SheetHandle(): ReactElement {
  const palette = usePalette();
  return <View style={[styles.handle, { backgroundColor: palette.textMuted }]} />;
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const palette = usePalette();
  return <View style={[style, styles.background, { backgroundColor: palette.surface }]} />;
}

const styles = StyleSheet.create({
  background: { ...sharedStyles.overlay, borderTopLeftRadius: 28, borderTopRightRadius: 28 },
  handle: { alignSelf: 'center', width: 38, height: 4, margin: 10, borderRadius: 2, opacity: 0.35 },
  content: { paddingHorizontal: SHEET_PADDING, gap: layout.margin },
  footer: { paddingTop: layout.margin, paddingHorizontal: SHEET_PADDING },
  header: { gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -10 },
  title: { flex: 1, paddingVertical: 4 },
});
