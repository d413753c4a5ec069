import { scaleLinear } from 'd3-scale';
import { useId, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Line, Path, Rect } from 'react-native-svg';

import { computeSunAltitudeDeg, type Coordinates } from 'app/astronomy/sunPosition';
import { HORIZON_ALTITUDE_DEG } from 'app/astronomy/sunTimes';
import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { getEndOfDate, getInstantOnDate, getLocalDate } from 'app/domain/localDate';
import { colors } from 'app/theme/colors';

const CHART_HEIGHT = 124;
const SEGMENT_COUNT = 72;
const SUN_RADIUS = 6;
const HALO_RADIUS = 12;

interface SunPathChartProps {
  now: Date;
  coordinates: Coordinates;
}

function sampleAltitudesDeg(startMs: number, endMs: number, coordinates: Coordinates): number[] {
  const stepMs = (endMs - startMs) / SEGMENT_COUNT;
  return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
    computeSunAltitudeDeg(new Date(startMs + index * stepMs), coordinates),
  );
}

/** The sun's altitude from midnight to midnight, with the horizon and the sun's position at now. */
export function SunPathChart({ now, coordinates }: SunPathChartProps): ReactElement {
  const { t } = useTranslation();
  const { width, handleLayout } = useLayoutSize();
  const skyClipId = useId();
  const today = getLocalDate(now);
  const startMs = getInstantOnDate(today, 0).getTime();
  const endMs = getEndOfDate(today).getTime();
  const altitudesDeg = useMemo(
    () => sampleAltitudesDeg(startMs, endMs, coordinates),
    [startMs, endMs, coordinates],
  );

  const lowestDeg = Math.min(...altitudesDeg);
  const highestDeg = Math.max(...altitudesDeg);
  const scaleX = scaleLinear([0, 1], [HALO_RADIUS, width - HALO_RADIUS]);
  const scaleY = scaleLinear(
    [Math.min(lowestDeg, HORIZON_ALTITUDE_DEG), Math.max(highestDeg, HORIZON_ALTITUDE_DEG)],
    [CHART_HEIGHT - HALO_RADIUS, HALO_RADIUS],
  );
  const horizonY = scaleY(HORIZON_ALTITUDE_DEG);
  const points = altitudesDeg.map(
    (altitudeDeg, index) => `${scaleX(index / SEGMENT_COUNT)} ${scaleY(altitudeDeg)}`,
  );
  const curvePath = `M${points.join('L')}`;
  const sunCenter = {
    cx: scaleX((now.getTime() - startMs) / (endMs - startMs)),
    cy: scaleY(computeSunAltitudeDeg(now, coordinates)),
  };
  const sunColor = sunCenter.cy < horizonY ? colors.sun : colors.secondaryText;
  const label = t('sunPath.chartLabel', {
    lowest: Math.round(lowestDeg),
    highest: Math.round(highestDeg),
  });

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Defs>
          <ClipPath id={skyClipId}>
            <Rect width={width} height={horizonY} />
          </ClipPath>
        </Defs>
        <Line x2={width} y1={horizonY} y2={horizonY} stroke={colors.textMuted} opacity={0.4} />
        <Path
          d={curvePath}
          fill="none"
          stroke={colors.secondary}
          strokeWidth={2}
          strokeDasharray="0.1 6"
          strokeLinecap="round"
        />
        <G clipPath={`url(#${skyClipId})`}>
          <Path
            d={`${curvePath}V${CHART_HEIGHT}H${scaleX(0)}Z`}
            fill={colors.accent}
            opacity={0.14}
          />
          <Path d={curvePath} fill="none" stroke={colors.accent} strokeWidth={2.5} />
        </G>
        <Circle {...sunCenter} r={HALO_RADIUS} fill={sunColor} opacity={0.2} />
        <Circle {...sunCenter} r={SUN_RADIUS} fill={sunColor} />
      </Svg>
    </View>
  );
}
