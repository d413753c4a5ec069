import { scaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path } from 'react-native-svg';

import { useLayoutSize } from 'app/components/hooks/useLayoutSize';
import { useReduceMotion } from 'app/components/ReduceMotionProvider';
import { SvgLabel } from 'app/components/SvgLabel';
import {
  computeRampVolume,
  RAMP_PREVIEW_DURATION_SEC,
  RAMP_PROFILES,
  WAKE_STYLES,
  type WakeStyle,
} from 'app/domain/ramp';
import { MINUTE_MS } from 'app/domain/units';
import { useFormatters, usePlaybackStore } from 'app/stores/hooks';
import { RAMP_PREVIEW_KEY } from 'app/stores/playbackStore';
import { colors } from 'app/theme/colors';

const GRAPH_HEIGHT = 156;
const PLOT_INSETS = { top: 12, right: 10, bottom: 24, left: 42 };
const SAMPLE_FRACTIONS = Array.from({ length: 41 }, (_, index) => index / 40);
const VOLUME_TICKS = [0, 0.5, 1];
const MINUTE_TICKS = [0, 5, 10, 15];
const AXIS_DURATION_MS = RAMP_PROFILES.gentle.durationMs;
const REDUCED_MOTION_STEP_SEC = 5;
/** Each name sits on the side of its curve that the other curve leaves free. */
const LABEL_POSITIONS = {
  gentle: { progress: 0.7, offsetX: 8, offsetY: 16, textAnchor: 'start' },
  quicker: { progress: 0.8, offsetX: -10, offsetY: 0, textAnchor: 'end' },
} as const;

type ComputePoint = (style: WakeStyle, progress: number) => [x: number, y: number];

/** Both volume curves, drawn from computeRampVolume, with a marker during a preview. */
export function RampGraph({ selectedStyle }: { selectedStyle: WakeStyle }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatPercent } = useFormatters();
  const { width, handleLayout } = useLayoutSize();
  const scaleX = scaleLinear([0, AXIS_DURATION_MS], [PLOT_INSETS.left, width - PLOT_INSETS.right]);
  const scaleY = scaleLinear([0, 1], [GRAPH_HEIGHT - PLOT_INSETS.bottom, PLOT_INSETS.top]);
  const computePoint: ComputePoint = (style, progress) => {
    const elapsedMs = progress * RAMP_PROFILES[style].durationMs;
    return [scaleX(elapsedMs), scaleY(computeRampVolume(style, elapsedMs))];
  };
  const description = t('wakeStyle.graphLabel', {
    gentleDuration: formatDuration(RAMP_PROFILES.gentle.durationMs),
    quickerDuration: formatDuration(RAMP_PROFILES.quicker.durationMs),
  });
  const tickY = GRAPH_HEIGHT - 4;

  return (
    <View accessible role="img" aria-label={description} onLayout={handleLayout}>
      <Svg width={width} height={GRAPH_HEIGHT}>
        {VOLUME_TICKS.map((volume) => (
          <G key={volume}>
            <Line
              x1={scaleX(0)}
              x2={scaleX(AXIS_DURATION_MS)}
              y1={scaleY(volume)}
              y2={scaleY(volume)}
              stroke={colors.separator}
            />
            <SvgLabel x={0} y={scaleY(volume) + 4}>
              {formatPercent(volume)}
            </SvgLabel>
          </G>
        ))}
        {MINUTE_TICKS.map((minutes) => (
          <SvgLabel key={minutes} x={scaleX(minutes * MINUTE_MS)} y={tickY} textAnchor="middle">
            {String(minutes)}
          </SvgLabel>
        ))}
        <SvgLabel x={width} y={tickY} textAnchor="end">
          {formatDuration(AXIS_DURATION_MS)}
        </SvgLabel>
        {WAKE_STYLES.map((style) => (
          <Curve
            key={style}
            wakeStyle={style}
            computePoint={computePoint}
            isSelected={style === selectedStyle}
          />
        ))}
        <PreviewMarker wakeStyle={selectedStyle} computePoint={computePoint} />
      </Svg>
    </View>
  );
}

interface CurveProps {
  wakeStyle: WakeStyle;
  computePoint: ComputePoint;
}

function Curve({
  wakeStyle,
  computePoint,
  isSelected,
}: CurveProps & { isSelected: boolean }): ReactElement {
  const { t } = useTranslation();
  const points = SAMPLE_FRACTIONS.map((progress) => computePoint(wakeStyle, progress));
  const color = isSelected ? colors.accent : colors.secondaryText;
  const [endX, endY] = computePoint(wakeStyle, 1);
  const { progress, offsetX, offsetY, textAnchor } = LABEL_POSITIONS[wakeStyle];
  const [nameX, nameY] = computePoint(wakeStyle, progress);
  const areaPath = area().y0(GRAPH_HEIGHT - PLOT_INSETS.bottom)(points);
  return (
    <G>
      {isSelected && <Path d={areaPath ?? ''} fill={color} fillOpacity={0.13} />}
      <Path
        // On iOS a mounted path keeps its dashes when strokeDasharray is removed.
        key={String(isSelected)}
        d={line()(points) ?? ''}
        fill="none"
        stroke={color}
        strokeWidth={isSelected ? 2.5 : 1.5}
        strokeDasharray={isSelected ? 'none' : '4 4'}
      />
      <Circle cx={endX} cy={endY} r={4.5} fill={color} />
      <SvgLabel
        x={nameX + offsetX}
        y={nameY + offsetY}
        fill={color}
        fontSize={13}
        textAnchor={textAnchor}
      >
        {t(`wakeStyle.${wakeStyle}`)}
      </SvgLabel>
    </G>
  );
}

function PreviewMarker({ wakeStyle, computePoint }: CurveProps): ReactNode {
  const isMotionReduced = useReduceMotion();
  const positionSec = usePlaybackStore((state) =>
    state.key === RAMP_PREVIEW_KEY ? state.positionSec : null,
  );
  if (positionSec === null) return null;
  const shownSec = isMotionReduced
    ? positionSec - (positionSec % REDUCED_MOTION_STEP_SEC)
    : positionSec;
  const [x, y] = computePoint(wakeStyle, Math.min(1, shownSec / RAMP_PREVIEW_DURATION_SEC));
  return (
    <Circle
      testID="rampPreviewMarker"
      cx={x}
      cy={y}
      r={7}
      fill={colors.text}
      stroke={colors.surface}
      strokeWidth={2.5}
    />
  );
}
