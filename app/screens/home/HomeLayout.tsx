import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from 'app/components/art/Landscape';
import { RIDGES_HEIGHT } from 'app/components/art/Ridges';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { clampValue } from 'app/domain/range';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';
import type { SkyTheme } from 'app/theme/skies';

import { Dial } from './dial/Dial';

const MIN_DIAL_SIZE = 186;
const MAX_DIAL_SIZE = 420;
/** How far the ridges continue behind the buttons. */
const RIDGE_OVERLAP = 26;

interface HomeLayoutProps {
  sky: SkyTheme;
  header: ReactNode;
  sunTimes: ReactNode;
  chips: ReactNode;
  actions: ReactNode;
  onTypeTime: () => void;
}

/** One column on a phone and two on a wide window. The dial takes the space that is left. */
export function HomeLayout({
  sky,
  header,
  sunTimes,
  chips,
  actions,
  onTypeTime,
}: HomeLayoutProps): ReactElement {
  const insets = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const { handleLayout: handleDialLayout, ...dialArea } = useLayoutSize();
  const { handleLayout: handleActionsLayout, height: actionsHeight } = useLayoutSize();
  const [scrollGesture] = useState(() => Gesture.Native());
  const isShort = useIsShortWindow();
  const sideMargin = isShort ? 10 : 20;
  const isWide = width > layout.wideBreakpoint || width > height;
  // With large text the dial stays readable, and the screen scrolls instead.
  const minDialSize = MIN_DIAL_SIZE * clampValue(fontScale, 1, 1.5);
  const dialSize = clampValue(
    Math.min(dialArea.width - layout.margin, dialArea.height),
    minDialSize,
    MAX_DIAL_SIZE,
  );
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left + sideMargin,
    paddingRight: insets.right + sideMargin,
  };
  const dial = (
    <View
      onLayout={handleDialLayout}
      style={[styles.dialArea, { minWidth: minDialSize, minHeight: minDialSize }]}
    >
      <View style={[styles.dial, { top: (dialArea.height - dialSize) * (isWide ? 0.5 : 0.1) }]}>
        <Dial size={dialSize} scrollGesture={scrollGesture} onTypeTime={onTypeTime} />
      </View>
    </View>
  );

  return (
    <GestureDetector gesture={scrollGesture}>
      <ScrollView bounces={false} overScrollMode="never" contentContainerStyle={sharedStyles.grow}>
        <Landscape
          sky={sky}
          ridgesHeight={Math.min(RIDGES_HEIGHT, height * 0.18)}
          bottomOffset={isWide ? 0 : actionsHeight - RIDGE_OVERLAP}
        />
        <View style={[sharedStyles.grow, safeAreaStyle]}>
          <View style={styles.textInset}>{header}</View>
          {isWide ? (
            <View style={[styles.columns, { marginBottom: Math.max(0, (height - 480) / 2) }]}>
              {dial}
              <View style={styles.sideColumn}>
                <View style={styles.textInset}>{sunTimes}</View>
                {chips}
                {actions}
              </View>
            </View>
          ) : (
            <>
              <View style={[styles.textInset, { paddingTop: isShort ? 2 : layout.gap }]}>
                {sunTimes}
              </View>
              {dial}
              {chips}
              <View onLayout={handleActionsLayout} style={styles.actions}>
                {actions}
              </View>
            </>
          )}
        </View>
      </ScrollView>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  textInset: { paddingHorizontal: 4 },
  dialArea: { ...sharedStyles.center, flexGrow: 1 },
  // The dial is out of the flow, so that its size does not change the area that determines it.
  dial: { position: 'absolute' },
  actions: { ...sharedStyles.actionColumn, paddingTop: 3, paddingBottom: layout.gap },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 900,
    gap: 24,
  },
  sideColumn: {
    width: '48%',
    maxWidth: 370,
    justifyContent: 'center',
    gap: 8,
    paddingBottom: layout.gap,
  },
});
