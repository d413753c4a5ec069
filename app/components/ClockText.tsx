import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { useFormatters } from 'app/stores/hooks';
import type { ColorName } from 'app/theme/colors';
import { fontFamilies } from 'app/theme/typography';

import { Text } from './Text';

interface ClockTextProps {
  minutesOfDay: number;
  size: number;
  variant?: 'clock' | 'figureLarge';
  color?: ColorName;
}

/** A time in large figures, with a smaller AM or PM on the side where the language puts it. */
export function ClockText({
  minutesOfDay,
  size,
  variant = 'clock',
  color,
}: ClockTextProps): ReactElement {
  const { getTimeParts, formatTimeOfDay } = useFormatters();
  const { digits } = getTimeParts(minutesOfDay);
  const [prefix, suffix] = formatTimeOfDay(minutesOfDay).split(digits);
  const periodStyle = { fontFamily: fontFamilies.figureLight, fontSize: Math.max(13, size * 0.26) };
  return (
    <Text variant={variant} size={size} color={color} numberOfLines={1} adjustsFontSizeToFit>
      {prefix !== '' && <NativeText style={periodStyle}>{prefix}</NativeText>}
      {digits}
      {suffix !== '' && <NativeText style={periodStyle}>{suffix}</NativeText>}
    </Text>
  );
}
