import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { useIgnoredBackButton } from 'app/components/hooks/useBackButton';
import { AlarmButton } from 'app/components/scene/AlarmButton';
import { SceneHeader } from 'app/components/scene/SceneHeader';
import { SceneScreen } from 'app/components/scene/SceneScreen';
import { Text } from 'app/components/Text';
import type { Night } from 'app/domain/night';
import { computeWarblerDueAt, hasBackupFired, isSnoozing } from 'app/domain/nightTimeline';
import { computeRampProgress } from 'app/domain/ramp';
import { SECOND_MS } from 'app/domain/units';
import { useFormatters, useNightStore } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';
import { skies } from 'app/theme/skies';

import { RampProgress } from './RampProgress';

/** The scene changes in this many steps, so that it is idle between them. */
const DAYLIGHT_STEP_COUNT = 100;

/** The ringing alarm, and the choice that follows "I'm up" in the same scene. */
export function RingingScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDurationWithSeconds } = useFormatters();
  const night = useNightStore((state) => state.openNight ?? state.morning?.night);
  const now = useNow(SECOND_MS);
  useIgnoredBackButton();
  if (!night) return null;

  const isDone = night.state === 'done';
  const progress = computeRampProgress(night.style, now.getTime() - night.wakeAt.getTime());

  function formatCaption({ ringStartAt, snoozeEndAt }: Night, isSilent: boolean): string {
    if (isDone) return t('ringing.alarmOff');
    const referenceAt = (isSilent ? snoozeEndAt : ringStartAt) ?? now;
    const duration = formatDurationWithSeconds(Math.abs(now.getTime() - referenceAt.getTime()));
    return t(isSilent ? 'ringing.snoozingFor' : 'ringing.singingFor', { duration });
  }

  return (
    <SceneScreen
      sky={skies.dawn}
      daylightFraction={
        isDone ? 1 : Math.round(progress * DAYLIGHT_STEP_COUNT) / DAYLIGHT_STEP_COUNT
      }
      hasWarbler={isDone || now >= computeWarblerDueAt(night)}
      header={
        <SceneHeader
          title={t(night.isNap ? 'ringing.napOver' : 'ringing.goodMorning')}
          caption={formatCaption(night, isSnoozing(night, now))}
        />
      }
    >
      {isDone ? <MorningChoice /> : <AlarmControls night={night} now={now} progress={progress} />}
    </SceneScreen>
  );
}

function AlarmControls({
  night,
  now,
  progress,
}: {
  night: Night;
  now: Date;
  progress: number;
}): ReactElement {
  const { t } = useTranslation();
  const completeNight = useNightStore((state) => state.completeNight);
  const snoozeAlarm = useNightStore((state) => state.snoozeAlarm);
  const isBackupRinging = now >= night.backupAt && hasBackupFired(night, now);
  return (
    <>
      {(isBackupRinging || night.backupState === 'failed') && (
        <Text role="alert" size={14} color="accent" align="center">
          {t(isBackupRinging ? 'ringing.backupFired' : 'nightMode.backup.failed')}
        </Text>
      )}
      <RampProgress night={night} progress={progress} />
      <AlarmButton label={t('ringing.up')} onPress={completeNight} />
      <Button
        variant="text"
        label={t('ringing.snooze')}
        isDisabled={isSnoozing(night, now)}
        onPress={snoozeAlarm}
      />
    </>
  );
}

function MorningChoice(): ReactElement {
  const { t } = useTranslation();
  const showMorningStep = useNightStore((state) => state.showMorningStep);
  return (
    <>
      <Button label={t('common.done')} onPress={() => showMorningStep('summary')} />
      <Button
        variant="secondary"
        icon="feather"
        label={t('ringing.keepPlaying')}
        onPress={() => showMorningStep('player')}
      />
    </>
  );
}
