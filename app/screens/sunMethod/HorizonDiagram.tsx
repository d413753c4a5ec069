import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { HORIZON_ALTITUDE_DEG } from 'app/astronomy/sunTimes';
import { Gradient } from 'app/components/art/Gradient';
import { Card } from 'app/components/Card';
import { SvgLabel } from 'app/components/SvgLabel';
import { Text } from 'app/components/Text';
import { useFormatters } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { createCircleStyle, sharedStyles } from 'app/theme/sharedStyles';
import { skies } from 'app/theme/skies';

// The drawing is to scale.
const POINTS_PER_ARCMINUTE = 1.6;
const SUN_RADIUS = 16 * POINTS_PER_ARCMINUTE;
const HORIZON_Y = 76;
const HALO_RADII = [1.5, 2.1, 2.7].map((factor) => factor * SUN_RADIUS);
const APPARENT_SUN_Y = HORIZON_Y + SUN_RADIUS;
const TRUE_SUN_Y = HORIZON_Y - HORIZON_ALTITUDE_DEG * 60 * POINTS_PER_ARCMINUTE;
const WIDTH = 240;
const HEIGHT = TRUE_SUN_Y + SUN_RADIUS + 2;
const CENTER_X = WIDTH / 2;
const BRACKET_X = CENTER_X + SUN_RADIUS + 20;

/** The apparent and the true sun at the instant of sunrise. */
export function HorizonDiagram(): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Card accessible role="img" aria-label={t('sunMethod.diagram.label')} style={styles.card}>
      <View style={styles.sky}>
        <Gradient stops={skies.evening.gradientStops} />
        <Svg width={WIDTH} height={HORIZON_Y}>
          {HALO_RADII.map((radius) => (
            <Circle
              key={radius}
              cx={CENTER_X}
              cy={APPARENT_SUN_Y}
              r={radius}
              fill={colors.sun}
              opacity={0.2}
            />
          ))}
        </Svg>
      </View>
      <View style={sharedStyles.center}>
        <Svg width={WIDTH} height={HEIGHT}>
          <Circle cx={CENTER_X} cy={APPARENT_SUN_Y} r={SUN_RADIUS} fill={colors.sun} />
          <G fill="none" strokeWidth={1.5}>
            <Circle
              cx={CENTER_X}
              cy={TRUE_SUN_Y}
              r={SUN_RADIUS}
              stroke={colors.accent}
              strokeDasharray="4 4"
            />
            <Path
              d={`M${BRACKET_X} ${HORIZON_Y}V${TRUE_SUN_Y}H${CENTER_X}`}
              stroke={colors.textMuted}
              strokeWidth={1}
            />
          </G>
          <Circle cx={CENTER_X} cy={TRUE_SUN_Y} r={2.5} fill={colors.accent} />
          <SvgLabel
            x={BRACKET_X + 8}
            y={(HORIZON_Y + TRUE_SUN_Y) / 2 + 6}
            fill={colors.text}
            fontSize={16}
          >
            {`${formatNumber(-HORIZON_ALTITUDE_DEG)}°`}
          </SvgLabel>
        </Svg>
      </View>
      <View style={styles.legend}>
        <LegendItem label={t('sunMethod.diagram.apparentSun')} swatchStyle={styles.apparentSun} />
        <LegendItem label={t('sunMethod.diagram.trueSun')} swatchStyle={styles.trueSun} />
      </View>
    </Card>
  );
}

function LegendItem({
  label,
  swatchStyle,
}: {
  label: string;
  swatchStyle: ViewStyle;
}): ReactElement {
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="caption" color="textMuted" style={sharedStyles.shrink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, borderWidth: 1, borderColor: colors.surface, overflow: 'hidden' },
  sky: { position: 'absolute', top: 0, left: 0, right: 0, height: HORIZON_Y, alignItems: 'center' },
  legend: {
    ...sharedStyles.row,
    flexWrap: 'wrap',
    justifyContent: 'center',
    rowGap: 4,
    padding: layout.margin,
  },
  legendItem: { ...sharedStyles.row, flexShrink: 1, gap: 6 },
  swatch: createCircleStyle(12),
  apparentSun: { backgroundColor: colors.sun },
  trueSun: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.accent },
});
