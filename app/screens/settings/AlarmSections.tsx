import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowCard } from 'app/components/Card';
import { Row } from 'app/components/Row';
import { SectionTitle } from 'app/components/SectionTitle';
import { SleepSoundSheet } from 'app/components/sound/SleepSoundSheet';
import { SLEEP_SOUND_ICONS } from 'app/components/sound/soundIcons';
import { WakeStylePicker } from 'app/components/wakeStyle/WakeStylePicker';
import { useFormatters, useSettings } from 'app/stores/hooks';
import { useAlarmReadiness } from 'app/stores/useAlarmReadiness';

import { BackupDaysPicker } from './BackupDaysPicker';
import { CaptureRows } from './CaptureRows';
import { WakeSoundSheet } from './WakeSoundSheet';

export function WakingSection(): ReactElement {
  const { t } = useTranslation();
  const wakeSound = useSettings((settings) => settings.wakeSound);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const soundName = t(wakeSound === 'rotation' ? 'wakeSound.rotation' : `sounds.${wakeSound}`);
  return (
    <>
      <SectionTitle title={t('settings.sections.waking')} />
      <RowCard>
        <View style={styles.stylePicker}>
          <WakeStylePicker />
        </View>
        <Row
          icon="feather"
          label={t('wakeSound.title')}
          value={soundName}
          onPress={() => setIsSheetOpen(true)}
        />
      </RowCard>
      {isSheetOpen && <WakeSoundSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function BackupSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const readiness = useAlarmReadiness();
  const status = t(readiness?.isReady ? 'settings.ready' : 'settings.needsAttention');
  return (
    <>
      <SectionTitle title={t('settings.sections.backup')} />
      <RowCard>
        <BackupDaysPicker />
        <Row
          icon="shield"
          label={t('alarmCheck.title')}
          value={readiness ? status : undefined}
          valueColor={readiness?.isReady ? 'success' : 'danger'}
          onPress={() => navigation.navigate('AlarmCheck')}
        />
      </RowCard>
    </>
  );
}

export function NightSection(): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { sleepSound, nightVolume } = useSettings((settings) => settings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const openSheet = (): void => setIsSheetOpen(true);
  return (
    <>
      <SectionTitle title={t('settings.sections.night')} />
      <RowCard>
        <Row
          icon={SLEEP_SOUND_ICONS[sleepSound]}
          label={t('sleepSound.title')}
          value={t(`sounds.${sleepSound}`)}
          onPress={openSheet}
        />
        <Row
          icon="volume-1"
          label={t('sleepSound.volume')}
          value={formatPercent(nightVolume)}
          onPress={openSheet}
        />
        <CaptureRows />
      </RowCard>
      {isSheetOpen && <SleepSoundSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  stylePicker: { paddingVertical: 14 },
});
