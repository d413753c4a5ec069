import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONDITION_ICONS, useConditionTitle } from 'app/components/ConditionCallout';
import { SLEEP_SOUND_ICONS } from 'app/components/sound/soundIcons';
import { getAlarmSubject } from 'app/domain/alarm';
import { getAlarmReadiness, type ConditionName } from 'app/domain/deviceConditions';
import type { Night } from 'app/domain/night';
import { isWakeTimeDistant } from 'app/domain/nightWarnings';
import { findNextWeekdayAlarm } from 'app/domain/weekdayAlarms';
import { useAlarmStore, useFormatters, useNightStore } from 'app/stores/hooks';
import { useDeviceConditions } from 'app/stores/useDeviceConditions';
import { useTaskRunner } from 'app/stores/useTaskRunner';
import { useWeekdayAlarmInputs } from 'app/stores/useWeekdayAlarmInputs';

import { StatusLine } from './StatusLine';

/** Silent mode is left out, because iOS reports it falsely during capture. */
const SHOWN_CONDITIONS: ConditionName[] = ['volumeMuted', 'volumeLow', 'batteryLow', 'notCharging'];

export function NightStatus({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation();
  const conditions = useDeviceConditions();
  const getConditionTitle = useConditionTitle();
  const hasAudioFailure = useNightStore((state) => state.hasAudioFailure);
  const hasWriteFailure = useNightStore((state) => state.hasWriteFailure);
  const isRecording = night.captureState === 'recording';
  return (
    <View style={styles.list}>
      <SleepSoundLine night={night} />
      <BackupLine night={night} isPermitted={conditions?.notificationPermission === 'granted'} />
      <OrphanAlarmLine />
      <ScheduleWarnings night={night} />
      {night.captureState !== 'off' && (
        <StatusLine
          icon={isRecording ? 'mic' : 'mic-off'}
          text={t(isRecording ? 'nightMode.listening' : 'nightMode.notListening')}
        />
      )}
      {conditions &&
        getAlarmReadiness(conditions)
          .filter((name) => SHOWN_CONDITIONS.includes(name))
          .map((name) => (
            <StatusLine
              key={name}
              icon={CONDITION_ICONS[name].icon}
              text={getConditionTitle(name, conditions)}
              isWarning={name !== 'notCharging'}
            />
          ))}
      {hasAudioFailure && (
        <StatusLine isWarning icon="volume-x" text={t('nightMode.audioFailure')} />
      )}
      {hasWriteFailure && (
        <StatusLine isWarning icon="hard-drive" text={t('nightMode.writeFailure')} />
      )}
    </View>
  );
}

function SleepSoundLine({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const isMuted = useNightStore((state) => state.isSleepSoundMuted);
  const unmuteSleepSound = useNightStore((state) => state.unmuteSleepSound);
  const soundName = t(`sounds.${night.sleepSound}`);
  if (isMuted)
    return (
      <StatusLine
        icon="play"
        text={t('nightMode.sleepSoundPaused', { soundName })}
        onPress={unmuteSleepSound}
      />
    );
  const endAt = night.sleepSoundEndAt;
  const text = endAt
    ? t('nightMode.sleepSoundUntil', { soundName, time: formatTime(endAt) })
    : soundName;
  return <StatusLine icon={SLEEP_SOUND_ICONS[night.sleepSound]} text={text} />;
}

function BackupLine({ night, isPermitted }: { night: Night; isPermitted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const runTask = useTaskRunner();
  const requestAlarmPermission = useAlarmStore((state) => state.requestAlarmPermission);
  if (night.backupState === 'scheduled') {
    return (
      <StatusLine
        icon="shield"
        text={t('nightMode.backup.scheduled', { time: formatTime(night.backupAt) })}
      />
    );
  }
  if (night.backupState === 'pending')
    return <StatusLine icon="shield-off" text={t('nightMode.backup.pending')} />;
  if (isPermitted)
    return <StatusLine isWarning icon="shield-off" text={t('nightMode.backup.failed')} />;
  return (
    <StatusLine
      isWarning
      icon="shield-off"
      text={t('nightMode.backup.notPermitted')}
      onPress={() => runTask(requestAlarmPermission())}
    />
  );
}

function OrphanAlarmLine(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const runTask = useTaskRunner();
  const alarm = useAlarmStore((state) => state.orphanAlarm);
  const stopAlarm = useAlarmStore((state) => state.stopAlarm);
  if (!alarm) return null;
  const status = t('nightMode.backup.scheduled', { time: formatTime(alarm.fireAt) });
  return (
    <StatusLine
      icon="bell"
      text={`${status} · ${t('nextAlarm.turnOff')}`}
      onPress={() => runTask(stopAlarm(alarm))}
    />
  );
}

/** A change of the wake time can bring about either case after the bedtime warnings. */
function ScheduleWarnings({ night }: { night: Night }): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeUntil } = useFormatters();
  const dismissWeekdayAlarm = useAlarmStore((state) => state.dismissWeekdayAlarm);
  const inputs = useWeekdayAlarmInputs();
  const nextAlarm = findNextWeekdayAlarm(inputs);
  const duration = formatTimeUntil(night.wakeAt, inputs.now);
  return (
    <>
      {isWakeTimeDistant(night.wakeAt, inputs.now) && (
        <StatusLine
          isWarning
          icon="clock"
          text={t('bedtime.warnings.distantWakeTime.title', { duration })}
        />
      )}
      {night.backupState === 'scheduled' && nextAlarm && nextAlarm.fireAt < night.backupAt && (
        <StatusLine
          icon="bell"
          text={t('nightMode.weekdayAlarm', { time: formatTime(nextAlarm.fireAt) })}
          onPress={() => dismissWeekdayAlarm(getAlarmSubject(nextAlarm))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%' },
});
