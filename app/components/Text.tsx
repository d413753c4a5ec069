import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { hasSerifGlyphs } from 'app/domain/language';
import { useLocale } from 'app/stores/hooks';
import type { ColorName } from 'app/theme/colors';
import { usePalette } from 'app/theme/palette';
import { textVariants, type TextVariant, type TextVariantStyle } from 'app/theme/typography';

const MAX_FONT_SCALE = 2;
/** Text that is already large scales only up to this size. */
const MAX_SCALED_FONT_SIZE = 44;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Overrides the variant's font size, and scales its line height to match. */
  size?: number;
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  size,
  style,
  ...nativeProps
}: TextProps): ReactElement {
  const palette = usePalette();
  const hasSerif = useLocale(({ language }) => hasSerifGlyphs(language));
  const variantStyle: TextVariantStyle = textVariants[variant];
  const fontSize = size ?? variantStyle.fontSize;
  const lineHeight = Math.round((variantStyle.lineHeight * fontSize) / variantStyle.fontSize);
  const textStyle = {
    ...variantStyle,
    fontFamily: variant === 'heading' && !hasSerif ? undefined : variantStyle.fontFamily,
    fontSize,
    // With a fixed line height, iOS can find no size that fits and draws the text at 4 pt.
    lineHeight: nativeProps.adjustsFontSizeToFit ? undefined : lineHeight,
    color: palette[color],
    textAlign: align,
  };
  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize))}
      lineBreakStrategyIOS="hangul-word"
      style={[textStyle, style]}
      {...nativeProps}
    />
  );
}
