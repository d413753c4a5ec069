import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from 'app/components/Button';
import { RowList } from 'app/components/Card';
import { SegmentedControl } from 'app/components/SegmentedControl';
import { Sheet } from 'app/components/sheet/Sheet';
import { Text } from 'app/components/Text';
import { MIN_NIGHT_VOLUME, SLEEP_TIMER_MINUTES } from 'app/domain/settings';
import { SLEEP_SOUND_IDS } from 'app/domain/sound';
import { usePlaybackStore, useSettings, useUpdateSettings } from 'app/stores/hooks';

import { SoundOption } from './SoundOption';
import { usePlaybackCleanup } from './usePlaybackCleanup';
import { VolumeSlider } from './VolumeSlider';

export function SleepSoundSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { sleepSound, nightVolume, sleepTimerMinutes } = useSettings((settings) => settings);
  const updateSettings = useUpdateSettings();
  const setPlaybackVolume = usePlaybackStore((state) => state.setPlaybackVolume);
  usePlaybackCleanup();
  const timerOptions = [
    { value: null, label: t('sleepSound.allNight') },
    ...SLEEP_TIMER_MINUTES.map((minutes) => ({
      value: minutes,
      label: t('format.minutes', { minutes }),
    })),
  ];

  return (
    <Sheet title={t('sleepSound.title')} onClose={onClose}>
      <View style={styles.sounds}>
        <RowList>
          {SLEEP_SOUND_IDS.map((soundId) => (
            <SoundOption
              key={soundId}
              soundId={soundId}
              previewVolume={nightVolume}
              isSelected={soundId === sleepSound}
              onSelect={() => updateSettings({ sleepSound: soundId })}
            />
          ))}
        </RowList>
      </View>
      <View>
        <Text aria-hidden variant="caption" color="textMuted">
          {t('sleepSound.volume')}
        </Text>
        <VolumeSlider
          label={t('sleepSound.volume')}
          volume={nightVolume}
          minVolume={MIN_NIGHT_VOLUME}
          onChange={setPlaybackVolume}
          onCommit={(volume) => updateSettings({ nightVolume: volume })}
        />
        <Text variant="caption" color="textMuted" style={styles.timerLabel}>
          {t('sleepSound.timer')}
        </Text>
        <SegmentedControl
          label={t('sleepSound.timer')}
          trackColor="background"
          options={timerOptions}
          selectedValue={sleepTimerMinutes}
          onChange={(minutes) => updateSettings({ sleepTimerMinutes: minutes })}
        />
      </View>
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sounds: { marginVertical: -8 },
  timerLabel: { paddingTop: 4, paddingBottom: 8 },
});
