import { StyleSheet } from 'react-native';

import { colors } from './colors';
import { layout } from './layout';

export const sharedStyles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  center: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: layout.gap },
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
