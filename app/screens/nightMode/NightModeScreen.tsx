import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from 'app/components/Button';
import { useIgnoredBackButton } from 'app/components/hooks/useBackButton';
import { WakeTimeSheet } from 'app/components/sheet/WakeTimeSheet';
import { VolumeSlider } from 'app/components/sound/VolumeSlider';
import { Text } from 'app/components/Text';
import { MIN_NIGHT_VOLUME } from 'app/domain/settings';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import {
  useNightStore,
  usePreviewSettings,
  useSettings,
  useUpdateSettings,
} from 'app/stores/hooks';
import { colors, nightPalette } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { PaletteContext } from 'app/theme/palette';

import { NightClock } from './NightClock';
import { NightStatus } from './NightStatus';
import { StopSheet } from './StopSheet';

export function NightModeScreen(): ReactNode {
  const { t } = useTranslation();
  const night = useNightStore((state) => state.openNight);
  const changeWakeTime = useNightStore((state) => state.changeWakeTime);
  const nightVolume = useSettings((settings) => settings.nightVolume);
  const previewSettings = usePreviewSettings();
  const updateSettings = useUpdateSettings();
  const { width, height } = useWindowDimensions();
  const [openSheet, setOpenSheet] = useState<'stop' | 'wakeTime' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  useIgnoredBackButton();
  if (!night) return null;

  const isLandscape = width > height;
  return (
    <PaletteContext value={nightPalette}>
      <StatusBar hidden style="light" />
      <SafeAreaView style={styles.screen}>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, isLandscape && styles.columns]}
        >
          <View style={[styles.clockArea, isLandscape && styles.column]}>
            <NightClock night={night} onChangeTime={() => setOpenSheet('wakeTime')} />
          </View>
          <View style={[styles.controls, isLandscape && styles.column]}>
            <NightStatus night={night} />
            <View style={styles.slider}>
              <VolumeSlider
                label={t('sleepSound.volume')}
                volume={nightVolume}
                minVolume={MIN_NIGHT_VOLUME}
                onChange={(volume) => previewSettings({ nightVolume: volume })}
                onCommit={(volume) => updateSettings({ nightVolume: volume })}
              />
            </View>
            <Button
              variant="outline"
              label={t('nightMode.stop')}
              onPress={() => setOpenSheet('stop')}
              style={styles.stopButton}
            />
            <Text variant="caption" color="nightText" align="center">
              {t('nightMode.lockHint')}
            </Text>
          </View>
        </ScrollView>
      </SafeAreaView>
      {openSheet === 'stop' && <StopSheet isNap={night.isNap} onClose={closeSheet} />}
      {openSheet === 'wakeTime' && (
        <WakeTimeSheet
          description={t('nightMode.changeTimeDescription')}
          wakeStyle={night.style}
          initialMinutesOfDay={getMinutesOfDay(night.wakeAt)}
          onSubmit={changeWakeTime}
          onClose={closeSheet}
        />
      )}
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.nightBackground },
  content: { flexGrow: 1, gap: layout.gap, padding: layout.margin },
  columns: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  column: { flexBasis: 0, maxWidth: layout.maxActionWidth },
  clockArea: { flexGrow: 4, justifyContent: 'center' },
  controls: { flexGrow: 1, alignItems: 'center', gap: layout.gap },
  slider: { flexGrow: 1, width: 236 },
  stopButton: { minWidth: 190 },
});
