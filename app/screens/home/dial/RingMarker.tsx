import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Icon } from 'app/components/Icon';
import { computePolarPoint } from 'app/domain/polar';
import { MINUTES_PER_DAY } from 'app/domain/units';
import { colors } from 'app/theme/colors';
import { createCircleStyle, sharedStyles } from 'app/theme/sharedStyles';

import { DIAL, MARKER_TOUCH_SIZE } from './dialGeometry';
import { useDialDrag, type DialDragOptions } from './useDialDrag';

const DISC_SIZE = 37;

/** The wake time's handle on the 24-hour ring. Screen readers use the knob instead. */
export function RingMarker({
  scale,
  dragOptions,
}: {
  scale: number;
  dragOptions: DialDragOptions;
}): ReactElement {
  const { wakeMinutes } = dragOptions;
  const orbitRadius = DIAL.ringRadius * scale;
  const drag = useDialDrag({ kind: 'marker', size: MARKER_TOUCH_SIZE, orbitRadius }, dragOptions);
  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = computePolarPoint(wakeMinutes.get() / MINUTES_PER_DAY, orbitRadius);
    return { transform: [{ translateX: x }, { translateY: y }] };
  });
  const discSize = DISC_SIZE * scale;
  return (
    <GestureDetector gesture={drag}>
      <Animated.View aria-hidden style={[styles.touchTarget, positionStyle]}>
        <View style={[createCircleStyle(discSize), styles.disc]}>
          <Icon name="feather" size={Math.round(discSize / 2)} color="onAccent" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    ...sharedStyles.center,
    position: 'absolute',
    width: MARKER_TOUCH_SIZE,
    height: MARKER_TOUCH_SIZE,
  },
  disc: { borderWidth: 2, borderColor: colors.background, backgroundColor: colors.accent },
});
