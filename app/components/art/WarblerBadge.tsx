import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { artColors } from 'app/theme/artColors';

import { PlumBranch, Warbler } from './Warbler';

/** The warbler in a circle, for empty and error states. */
export function WarblerBadge({ size }: { size: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.badge, { borderRadius: size / 2 }]}>
      <Svg width={size} height={size} viewBox="0 -22 256 256">
        <PlumBranch />
        <Warbler />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { overflow: 'hidden', backgroundColor: artColors.badgeSky },
});
