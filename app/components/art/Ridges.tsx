import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import ridgePaths from 'app/assets/ridgePaths.json';
import { colors } from 'app/theme/colors';

const ARTWORK_WIDTH = 1200;
const ARTWORK_TOP = 55;
export const RIDGES_HEIGHT = 150;

interface RidgesProps {
  /** Far to near. A ridge without an entry has the background colour. */
  ridgeColors: readonly string[];
  width: number;
  height: number;
}

/** Four mountain ridges along the bottom of their parent. A narrow width shows the centre. */
export const Ridges = memo(function Ridges({
  ridgeColors,
  width,
  height,
}: RidgesProps): ReactElement {
  const visibleWidth = Math.min(ARTWORK_WIDTH, (width * RIDGES_HEIGHT) / height);
  const viewBox = [(ARTWORK_WIDTH - visibleWidth) / 2, ARTWORK_TOP, visibleWidth, RIDGES_HEIGHT];
  return (
    <View aria-hidden style={styles.ridges}>
      <Svg width={width} height={height} viewBox={viewBox.join(' ')} preserveAspectRatio="none">
        {ridgePaths.map((path, index) => (
          <Path key={index} d={path} fill={ridgeColors[index] ?? colors.background} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ridges: { position: 'absolute', left: 0, bottom: -1, pointerEvents: 'none' },
});
