import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAdjustableProps } from 'app/components/hooks/useAdjustableProps';
import { Icon } from 'app/components/Icon';
import { clampValue } from 'app/domain/range';
import { useFormatters } from 'app/stores/hooks';
import { layout } from 'app/theme/layout';
import { usePalette } from 'app/theme/palette';
import { sharedStyles } from 'app/theme/sharedStyles';

const SCREEN_READER_STEP = 0.05;

interface VolumeSliderProps {
  label: string;
  volume: number;
  minVolume?: number;
  /** Called throughout a drag. */
  onChange: (volume: number) => void;
  /** Called once, on release. */
  onCommit: (volume: number) => void;
}

export function VolumeSlider({
  label,
  volume,
  minVolume = 0,
  onChange,
  onCommit,
}: VolumeSliderProps): ReactElement {
  const palette = usePalette();
  const { formatPercent } = useFormatters();
  const adjustableProps = useAdjustableProps((direction) =>
    commitVolume(volume + direction * SCREEN_READER_STEP),
  );

  function commitVolume(value: number): void {
    // The native slider reports 32-bit floats, which can fall just outside the range.
    const roundedVolume = clampValue(Math.round(value * 100) / 100, minVolume, 1);
    onChange(roundedVolume);
    onCommit(roundedVolume);
  }

  return (
    <View
      {...adjustableProps}
      aria-label={label}
      aria-valuetext={formatPercent(volume)}
      style={sharedStyles.row}
    >
      <Icon name="volume-1" size={18} color="textMuted" />
      <View aria-hidden style={sharedStyles.fill}>
        <Slider
          value={volume}
          minimumValue={minVolume}
          maximumValue={1}
          tapToSeek
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.surfaceSelected}
          thumbTintColor={palette.text}
          onValueChange={onChange}
          onSlidingComplete={commitVolume}
          style={styles.slider}
        />
      </View>
      <Icon name="volume-2" size={18} color="textMuted" />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.minTouchSize },
});
