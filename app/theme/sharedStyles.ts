import { StyleSheet, type ViewStyle } from 'react-native';

import { colors } from './colors';
import { layout } from './layout';

export const sharedStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
  /** Two texts at opposite ends of a line. The second wraps when both do not fit. */
  splitRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: layout.gap,
  },
  stack: { gap: layout.gap },
  /** A decorative layer that covers its parent and takes no touches. */
  overlay: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, pointerEvents: 'none' },
  /** The centred column of a screen's content, with the screen margins. */
  contentColumn: {
    width: '100%',
    maxWidth: layout.maxContentWidth + 2 * layout.margin,
    alignSelf: 'center',
    paddingHorizontal: layout.margin,
  },
  actionColumn: {
    width: '100%',
    maxWidth: layout.maxActionWidth,
    alignSelf: 'center',
    gap: layout.gap,
  },
});

/** Returns the style of a circle that centres its content. */
export function createCircleStyle(diameter: number): ViewStyle {
  return { ...sharedStyles.center, width: diameter, height: diameter, borderRadius: diameter / 2 };
}
