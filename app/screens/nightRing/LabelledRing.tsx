import { pointRadial } from 'd3-shape';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { NightRing, ringAngleScale } from 'app/components/NightRing';
import { Text } from 'app/components/Text';
import { useNightTexts } from 'app/components/useNightTexts';
import type { NightDetail } from 'app/domain/nightHistory';
import { useFormatters } from 'app/stores/hooks';
import { sharedStyles } from 'app/theme/sharedStyles';

const LABELLED_HOURS = [0, 3, 6, 9, 12, 15, 18, 21];
const LABEL_MARGIN = 22;
const LABEL_WIDTH = 72;
/** Fractions of the ring's diameter. */
const CENTER_WIDTH_FRACTION = 0.5;
const FIGURE_SIZE_FRACTION = 0.085;

interface LabelledRingProps {
  detail: NightDetail;
  /** The width and height, including the hour labels. */
  size: number;
}

/** The large ring. Its text has a fixed size; the rows beside it repeat the values and scale. */
export function LabelledRing({ detail, size }: LabelledRingProps): ReactElement {
  const { ringDescription, sleep } = useNightTexts(detail);
  const ringSize = size - 2 * LABEL_MARGIN;
  const hasDuration = sleep.kind !== 'unknown';
  return (
    <View
      accessible
      role="img"
      aria-label={ringDescription}
      style={[sharedStyles.center, { width: size, height: size }]}
    >
      <NightRing entry={detail} clipTimesMs={detail.clipTimesMs} size={ringSize} />
      {LABELLED_HOURS.map((hour) => (
        <HourLabel key={hour} hour={hour} size={size} />
      ))}
      <View style={[sharedStyles.overlay, sharedStyles.center]}>
        <View style={{ width: ringSize * CENTER_WIDTH_FRACTION }}>
          <Text
            variant={hasDuration ? 'figureLarge' : 'body'}
            size={hasDuration ? Math.round(ringSize * FIGURE_SIZE_FRACTION) : undefined}
            align="center"
            allowFontScaling={false}
          >
            {sleep.value}
          </Text>
          <Text variant="caption" color="textMuted" align="center" allowFontScaling={false}>
            {sleep.label}
          </Text>
        </View>
      </View>
    </View>
  );
}

function HourLabel({ hour, size }: { hour: number; size: number }): ReactElement {
  const { t } = useTranslation();
  const { digits, period } = useFormatters().getTimeParts(hour * 60);
  const hourDigits = String(Number.parseInt(digits, 10));
  const hasPeriod = period !== null && hour % 12 === 0;
  const [x, y] = pointRadial(ringAngleScale(hour * 60), (size - LABEL_MARGIN) / 2);
  const position = { left: (size - LABEL_WIDTH) / 2 + x, top: (size - LABEL_MARGIN) / 2 + y };
  return (
    <View style={[styles.hourLabel, position]}>
      <Text variant="figure" size={11} color="textMuted" allowFontScaling={false}>
        {hasPeriod ? t('format.timeWithPeriod', { digits: hourDigits, period }) : hourDigits}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hourLabel: {
    ...sharedStyles.center,
    position: 'absolute',
    width: LABEL_WIDTH,
    height: LABEL_MARGIN,
  },
});
