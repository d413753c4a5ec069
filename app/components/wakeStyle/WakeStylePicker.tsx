import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from 'app/components/Button';
import { SegmentedControl } from 'app/components/SegmentedControl';
import { RAMP_PROFILES, WAKE_STYLES, type WakeStyle } from 'app/domain/ramp';
import { selectWakeSound } from 'app/domain/sound';
import { computeNextWakeAt } from 'app/domain/wakeTime';
import {
  useFormatters,
  usePlaybackStore,
  useServices,
  useSettings,
  useUpdateSettings,
} from 'app/stores/hooks';
import { RAMP_PREVIEW_KEY } from 'app/stores/playbackStore';
import { sharedStyles } from 'app/theme/sharedStyles';

import { RampGraph } from './RampGraph';

/** The wake style control, its graph and its preview. The owner calls usePlaybackCleanup. */
export function WakeStylePicker(): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { clock } = useServices();
  const { style: selectedStyle, wakeSound, wakeTime } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const isPreviewing = usePlaybackStore((state) => state.key === RAMP_PREVIEW_KEY);
  const previewRamp = usePlaybackStore((state) => state.previewRamp);
  const stopPlayback = usePlaybackStore((state) => state.stopPlayback);
  const options = WAKE_STYLES.map((style) => ({
    value: style,
    label: t('wakeStyle.option', {
      style: t(`wakeStyle.${style}`),
      duration: formatDuration(RAMP_PROFILES[style].durationMs),
    }),
  }));

  function startPreview(style: WakeStyle): void {
    previewRamp(style, selectWakeSound(wakeSound, computeNextWakeAt(wakeTime, clock.getNow())));
  }

  function handleStyleChange(style: WakeStyle): void {
    updateSettings({ style });
    if (isPreviewing) startPreview(style);
  }

  return (
    <View style={sharedStyles.stack}>
      <SegmentedControl
        label={t('wakeStyle.title')}
        trackColor="background"
        options={options}
        selectedValue={selectedStyle}
        onChange={handleStyleChange}
      />
      <RampGraph selectedStyle={selectedStyle} />
      <Button
        variant="secondary"
        icon={isPreviewing ? 'square' : 'play'}
        label={t(isPreviewing ? 'wakeStyle.stopPreview' : 'wakeStyle.preview')}
        onPress={isPreviewing ? stopPlayback : () => startPreview(selectedStyle)}
      />
    </View>
  );
}
