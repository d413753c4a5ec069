import { scaleLinear } from 'd3-scale';
import { interpolateMagma } from 'd3-scale-chromatic';
import { memo, useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { computeSunAltitudeDeg, type Coordinates } from 'app/astronomy/sunPosition';
import { HourLabels } from 'app/components/ring/HourLabels';
import { getInstantOnDate, type LocalDate } from 'app/domain/localDate';
import { createArcPath, createTickPath } from 'app/domain/polar';
import { MINUTES_PER_DAY } from 'app/domain/units';
import { useCoordinates } from 'app/stores/useCoordinates';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

import { DIAL } from './dialGeometry';

const SEGMENT_MINUTES = 5;
/** Each arc overlaps the next, which hides the anti-aliased seam between them. */
const SEGMENT_OVERLAP_MINUTES = 1.5;
const scaleAltitude = scaleLinear([-26, 20], [0.2, 0.96]).clamp(true);

function createKnobTicks(tickCount: number, length: number): string {
  const outerRadius = DIAL.knobRadius - 7;
  return Array.from({ length: tickCount }, (_, index) =>
    createTickPath(index / tickCount, outerRadius - length, outerRadius),
  ).join('');
}

const MINUTE_TICKS_PATH = createKnobTicks(60, 5);
const FIVE_MINUTE_TICKS_PATH = createKnobTicks(12, 10);

interface RingSegment {
  color: string;
  startMinutes: number;
  lengthMinutes: number;
}

/** Colours the date by the sun's altitude. Neighbours of the same colour form one segment. */
function computeRingSegments(date: LocalDate, coordinates: Coordinates): RingSegment[] {
  const segments: RingSegment[] = [];
  for (let startMinutes = 0; startMinutes < MINUTES_PER_DAY; startMinutes += SEGMENT_MINUTES) {
    const at = getInstantOnDate(date, startMinutes + SEGMENT_MINUTES / 2);
    const color = interpolateMagma(scaleAltitude(computeSunAltitudeDeg(at, coordinates)));
    const previous = segments.at(-1);
    if (previous?.color === color) previous.lengthMinutes += SEGMENT_MINUTES;
    else segments.push({ color, startMinutes, lengthMinutes: SEGMENT_MINUTES });
  }
  return segments;
}

function createSegmentPath({ startMinutes, lengthMinutes }: RingSegment): string {
  const sweepTurns = Math.min(1, (lengthMinutes + SEGMENT_OVERLAP_MINUTES) / MINUTES_PER_DAY);
  return createArcPath(startMinutes / MINUTES_PER_DAY, sweepTurns, DIAL.ringRadius);
}

/** The parts of the dial that do not move. Its colours are computed once per date and location. */
export const SunRing = memo(function SunRing({
  date,
  scale,
}: {
  date: LocalDate;
  scale: number;
}): ReactElement {
  const coordinates = useCoordinates();
  const segments = useMemo(
    () => (coordinates ? computeRingSegments(date, coordinates) : []),
    [date, coordinates],
  );
  return (
    <View aria-hidden style={sharedStyles.overlay}>
      <Svg width="100%" height="100%" viewBox={DIAL.viewBox} fill="none">
        <Circle r={DIAL.ringRadius} fill={colors.background} fillOpacity={0.3} />
        <Circle
          r={DIAL.ringRadius}
          stroke={colors.text}
          strokeOpacity={0.2}
          strokeWidth={DIAL.ringWidth + 2}
        />
        <Circle r={DIAL.ringRadius} stroke={colors.surfaceSelected} strokeWidth={DIAL.ringWidth} />
        {segments.map((segment) => (
          <Path
            key={segment.startMinutes}
            d={createSegmentPath(segment)}
            stroke={segment.color}
            strokeWidth={DIAL.ringWidth}
          />
        ))}
        <HourLabels
          radius={DIAL.hourLabelRadius}
          color={colors.text}
          fontSize={Math.max(12, 9.5 / scale)}
        />
        <Circle
          r={DIAL.knobRadius}
          fill={colors.background}
          fillOpacity={0.62}
          stroke={colors.text}
          strokeOpacity={0.18}
        />
        <Path d={MINUTE_TICKS_PATH} stroke={colors.text} strokeOpacity={0.25} />
        <Path d={FIVE_MINUTE_TICKS_PATH} stroke={colors.text} strokeOpacity={0.4} />
      </Svg>
    </View>
  );
});
