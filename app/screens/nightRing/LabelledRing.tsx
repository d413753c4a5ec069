import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { HourLabels } from 'app/components/ring/HourLabels';
import { NightRing } from 'app/components/ring/NightRing';
import { useNightTexts } from 'app/components/ring/useNightTexts';
import { Text } from 'app/components/Text';
import type { NightDetail } from 'app/domain/nightHistory';
import { clampValue } from 'app/domain/range';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

const LABEL_MARGIN = 26;
/** Fractions of the ring's diameter. */
const CENTER_WIDTH_FRACTION = 0.5;
const FIGURE_SIZE_FRACTION = 0.085;
const CAPTION_SIZE_FRACTION = 0.05;
/** The mean width of a character of a duration, as a fraction of the font size. */
const CHARACTER_WIDTH_EM = 0.48;

interface LabelledRingProps {
  detail: NightDetail;
  /** The width and height, including the hour labels. */
  size: number;
}

/** The large ring. Its text has a fixed size; the rows beside it repeat the values and scale. */
export function LabelledRing({ detail, size }: LabelledRingProps): ReactElement {
  const { t } = useTranslation();
  const { ringDescription, sleep } = useNightTexts(detail);
  const ringSize = size - 2 * LABEL_MARGIN;
  const centerWidth = ringSize * CENTER_WIDTH_FRACTION;
  const singleLineSize = centerWidth / (sleep.value.length * CHARACTER_WIDTH_EM);
  const figureSize = Math.round(Math.min(ringSize * FIGURE_SIZE_FRACTION, singleLineSize));
  const captionSize = clampValue(Math.round(ringSize * CAPTION_SIZE_FRACTION), 11, 13);
  const isAbandoned = detail.night.upAt === null;
  const hasDuration = sleep.kind !== 'unknown';
  return (
    <View
      accessible
      role="img"
      aria-label={ringDescription}
      style={[sharedStyles.center, { width: size, height: size }]}
    >
      <NightRing entry={detail} clipTimesMs={detail.clipTimesMs} size={ringSize} />
      <Svg
        width={size}
        height={size}
        viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}
        style={sharedStyles.overlay}
      >
        <HourLabels radius={(size - LABEL_MARGIN) / 2} color={colors.textMuted} />
      </Svg>
      <View style={[sharedStyles.overlay, sharedStyles.center]}>
        <View style={{ width: centerWidth }}>
          <Text
            variant={hasDuration ? 'figureLarge' : 'body'}
            size={hasDuration ? figureSize : undefined}
            align="center"
            allowFontScaling={false}
          >
            {isAbandoned ? t('nightFigures.outcome.abandoned') : sleep.value}
          </Text>
          {!isAbandoned && (
            <Text
              variant="caption"
              size={captionSize}
              color="textMuted"
              align="center"
              allowFontScaling={false}
            >
              {sleep.label}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}
