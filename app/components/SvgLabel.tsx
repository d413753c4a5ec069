import type { ReactElement } from 'react';
import { Text as SvgText, type TextProps } from 'react-native-svg';

import { colors } from 'app/theme/colors';
import { fontFamilies } from 'app/theme/typography';

/** Text inside an SVG drawing, in the figure font. */
export function SvgLabel({
  fill = colors.textMuted,
  fontSize = 12,
  ...textProps
}: TextProps): ReactElement {
  return (
    <SvgText fill={fill} fontFamily={fontFamilies.figure} fontSize={fontSize} {...textProps} />
  );
}
