import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIgnoredBackButton } from 'app/components/hooks/useBackButton';
import { AlarmButton } from 'app/components/scene/AlarmButton';
import { SceneHeader } from 'app/components/scene/SceneHeader';
import { SceneScreen } from 'app/components/scene/SceneScreen';
import type { Alarm } from 'app/domain/alarm';
import { useAlarmStore, useFormatters } from 'app/stores/hooks';
import { useTaskRunner } from 'app/stores/useTaskRunner';
import { skies } from 'app/theme/skies';

/** Covers the app while a weekday, test or orphan alarm rings, and says why it rang. */
export function BackupAlarmScreen({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const runTask = useTaskRunner();
  const isStopped = useAlarmStore((state) => state.isFiredAlarmStopped);
  const acknowledgeFiredAlarm = useAlarmStore((state) => state.acknowledgeFiredAlarm);
  useIgnoredBackButton();
  const title = t(alarm.kind === 'test' ? 'backupAlarm.testTitle' : 'ringing.goodMorning');
  const caption = t(`backupAlarm.descriptions.${alarm.kind}`, { time: formatTime(alarm.fireAt) });
  return (
    <View style={StyleSheet.absoluteFill}>
      <SceneScreen
        sky={skies.dawn}
        daylightFraction={1}
        hasWarbler
        header={<SceneHeader title={title} caption={caption} />}
      >
        <AlarmButton
          label={t(isStopped ? 'common.done' : 'backupAlarm.stop')}
          onPress={() => runTask(acknowledgeFiredAlarm())}
        />
      </SceneScreen>
    </View>
  );
}
