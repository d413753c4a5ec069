import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { usePalette } from 'app/theme/palette';

import { Text } from './Text';
import { Touchable } from './Touchable';

const SEGMENT_INSET = 3;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
  /** Use 'background' inside a card or a sheet. */
  trackColor?: ColorName;
}

export function SegmentedControl<Value extends string | number | null>({
  label,
  options,
  selectedValue,
  onChange,
  trackColor = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette[trackColor] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View
              style={[styles.segment, isSelected && { backgroundColor: palette.surfaceSelected }]}
            >
              <Text
                variant={isSelected ? 'bodyStrong' : 'body'}
                size={14}
                color={isSelected ? 'text' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: layout.controlRadius },
  touchTarget: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: layout.minTouchSize,
    padding: SEGMENT_INSET,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: 4,
    borderRadius: layout.controlRadius - SEGMENT_INSET,
  },
});
