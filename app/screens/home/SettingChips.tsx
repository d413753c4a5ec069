import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SLEEP_SOUND_ICONS } from 'app/components/sound/soundIcons';
import { computeWarblerDueAt } from 'app/domain/nightTimeline';
import { useFormatters, useSettings } from 'app/stores/hooks';

import { Chip } from './Chip';
import { useDisplayedWakeTime } from './wakeTimeDraft';

interface SettingChipsProps {
  onOpenStyle: () => void;
  onOpenSleepSound: () => void;
}

export function SettingChips({ onOpenStyle, onOpenSleepSound }: SettingChipsProps): ReactElement {
  const { t } = useTranslation();
  const sleepSound = useSettings((settings) => settings.sleepSound);
  return (
    <View style={styles.chips}>
      <StyleChip onPress={onOpenStyle} />
      <Chip
        icon={SLEEP_SOUND_ICONS[sleepSound]}
        settingName={t('sleepSound.title')}
        label={t(`sounds.${sleepSound}`)}
        onPress={onOpenSleepSound}
      />
    </View>
  );
}

function StyleChip({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const style = useSettings((settings) => settings.style);
  const { wakeAt } = useDisplayedWakeTime();
  const time = formatTime(computeWarblerDueAt({ wakeAt, style }));
  return (
    <Chip
      icon="trending-up"
      settingName={t('wakeStyle.title')}
      label={t('home.styleChip', { style: t(`wakeStyle.${style}`), time })}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', justifyContent: 'center', flexWrap: 'wrap', columnGap: 6 },
});
