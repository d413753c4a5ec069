import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from 'app/components/Text';

interface VerticalTextProps {
  text: string;
  size: number;
  characterHeight: number;
}

/** Japanese text set from top to bottom. It is part of a drawing, so it has a fixed size. */
export function VerticalText({ text, size, characterHeight }: VerticalTextProps): ReactElement {
  return (
    <Text
      aria-hidden
      variant="seasonName"
      size={size}
      align="center"
      allowFontScaling={false}
      style={[styles.text, { lineHeight: characterHeight }]}
    >
      {[...text].join('\n')}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 0 },
});
