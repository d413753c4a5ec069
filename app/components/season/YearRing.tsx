import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { Text } from 'app/components/Text';
import { createTickPath } from 'app/domain/polar';
import { getQuarter, QUARTERS, SEASON_COUNT } from 'app/domain/season';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

const SEASON_INDEXES = Array.from({ length: SEASON_COUNT }, (_, offset) => offset + 1);
// Radii in a view box that is 100 units wide.
const OUTER_RADIUS = 48.5;
const INNER_RADIUS = 39.5;
const CURRENT_INNER_RADIUS = 34;

interface YearRingProps {
  size: number;
  currentIndex: number;
  /** The seasons drawn at full opacity. Defaults to all of them. */
  highlightedIndexes?: number[];
  centerText: string;
  /** The accessibility label. */
  label: string;
}

function createSeasonTickPath(seasonIndex: number, isCurrent: boolean): string {
  const innerRadius = isCurrent ? CURRENT_INNER_RADIUS : INNER_RADIUS;
  return createTickPath((seasonIndex - 0.5) / SEASON_COUNT, innerRadius, OUTER_RADIUS);
}

/** The year as 72 ticks, clockwise from the start of spring at the top. */
export function YearRing({
  size,
  currentIndex,
  highlightedIndexes = SEASON_INDEXES,
  centerText,
  label,
}: YearRingProps): ReactElement {
  function renderTicks(seasonIndexes: number[]): ReactElement[] {
    return QUARTERS.map((quarter) => {
      const tickPaths = seasonIndexes
        .filter((index) => getQuarter(index) === quarter)
        .map((index) => createSeasonTickPath(index, index === currentIndex));
      return <Path key={quarter} d={tickPaths.join('')} stroke={colors[quarter]} />;
    });
  }

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <G strokeWidth={1.9} strokeLinecap="round">
          <G strokeOpacity={0.24}>{renderTicks(SEASON_INDEXES)}</G>
          {renderTicks(highlightedIndexes)}
        </G>
      </Svg>
      <View style={[sharedStyles.overlay, sharedStyles.center]}>
        <Text variant="figureLarge" size={Math.round(size / 5)} allowFontScaling={false}>
          {centerText}
        </Text>
      </View>
    </View>
  );
}
