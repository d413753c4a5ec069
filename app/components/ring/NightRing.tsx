import { scaleLinear } from 'd3-scale';
import { arc } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { NightEntry } from 'app/domain/nightHistory';
import {
  computeBedArc,
  computeEventMinutes,
  computeNightArc,
  FULL_RING_ARC,
  type RingArc,
} from 'app/domain/nightRingGeometry';
import { computePolarPoint, createTickPath } from 'app/domain/polar';
import { MINUTES_PER_DAY } from 'app/domain/units';
import { colors } from 'app/theme/colors';

// Lengths are in view box units, in which the ring's radius is 100.
const VIEW_BOX_SIZE = 200;
const NIGHT_BAND = { innerRadius: 86, outerRadius: 100, cornerRadius: 0 };
const BED_BAND = { innerRadius: 68, outerRadius: 82, cornerRadius: 7 };
const TICK_BAND = { innerRadius: 54, outerRadius: 64 };
const CLIP_MARKER_DISTANCE = (BED_BAND.innerRadius + BED_BAND.outerRadius) / 2;
const CLIP_MARKER_RADIUS = 2.2;
const TICK_WIDTH = 1.2;

const MIN_TICK_WIDTH_PT = 0.8;
/** At this length the bed arc is a circle. A shorter one would be hard to see. */
const MIN_BED_ARC_MINUTES = 43;
const ABANDONED_OPACITY = 0.35;

/** Maps minutes since midnight to radians, clockwise from the top. */
const scaleAngle = scaleLinear([0, MINUTES_PER_DAY], [0, 2 * Math.PI]);

function createBandPath({ startMinutes, endMinutes }: RingArc, band: typeof NIGHT_BAND): string {
  const angles = { startAngle: scaleAngle(startMinutes), endAngle: scaleAngle(endMinutes) };
  return arc().cornerRadius(band.cornerRadius)({ ...band, ...angles }) ?? '';
}

function createBedPath({ startMinutes, endMinutes }: RingArc): string {
  const paddingMinutes = Math.max(0, MIN_BED_ARC_MINUTES - (endMinutes - startMinutes)) / 2;
  return createBandPath(
    { startMinutes: startMinutes - paddingMinutes, endMinutes: endMinutes + paddingMinutes },
    BED_BAND,
  );
}

const TRACK_PATH = createBandPath(FULL_RING_ARC, NIGHT_BAND);

interface NightRingProps {
  entry: NightEntry;
  clipTimesMs?: number[];
  /** The diameter in points. */
  size: number;
}

/** The 24-hour drawing of a night. Its parent carries the accessibility label. */
export function NightRing({ entry, clipTimesMs = [], size }: NightRingProps): ReactElement {
  const { night, motionTimesMs } = entry;
  const nightArc = computeNightArc(night);
  const tickPaths = computeEventMinutes(night, motionTimesMs).map((minutes) =>
    createTickPath(minutes / MINUTES_PER_DAY, TICK_BAND.innerRadius, TICK_BAND.outerRadius),
  );
  const clipPoints = computeEventMinutes(night, clipTimesMs).map((minutes) =>
    computePolarPoint(minutes / MINUTES_PER_DAY, CLIP_MARKER_DISTANCE),
  );
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-100 -100 200 200">
      <Path d={TRACK_PATH} fill={colors.surfaceRaised} />
      {nightArc && <Path d={createBandPath(nightArc, NIGHT_BAND)} fill={colors.secondary} />}
      <Path
        d={createBedPath(computeBedArc(night))}
        fill={colors.accent}
        opacity={night.upAt ? 1 : ABANDONED_OPACITY}
      />
      {tickPaths.length > 0 && (
        <Path
          d={tickPaths.join('')}
          stroke={colors.danger}
          strokeWidth={Math.max(TICK_WIDTH, (MIN_TICK_WIDTH_PT * VIEW_BOX_SIZE) / size)}
          strokeLinecap="round"
        />
      )}
      {clipPoints.map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={CLIP_MARKER_RADIUS} fill={colors.onAccent} />
      ))}
    </Svg>
  );
}
