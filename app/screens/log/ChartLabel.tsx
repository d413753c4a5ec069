import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from 'app/components/Text';

export const CHART_LABEL_HEIGHT = 15;

/** Text of a fixed size. A chart's sheet shows the same values in text that scales. */
export function ChartLabel(textProps: ComponentProps<typeof Text>): ReactElement {
  return <Text size={11} color="textMuted" allowFontScaling={false} {...textProps} />;
}

interface ValueAxisProps {
  /** y is the distance from the top of the plot. */
  ticks: { label: string; y: number }[];
}

/** The labels beside a plot. They stay in the layout flow, so the widest sets the axis's width. */
export function ValueAxis({ ticks }: ValueAxisProps): ReactElement {
  return (
    <View>
      {ticks.map(({ label, y }) => (
        <View key={y} style={[styles.tick, { top: y - CHART_LABEL_HEIGHT / 2 }]}>
          <ChartLabel variant="figure" align="right">
            {label}
          </ChartLabel>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    height: CHART_LABEL_HEIGHT,
    marginBottom: -CHART_LABEL_HEIGHT,
    justifyContent: 'center',
    paddingRight: 8,
  },
});
