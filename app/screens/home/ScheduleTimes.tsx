import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClockText } from 'app/components/ClockText';
import { Text } from 'app/components/Text';
import type { NapMinutes } from 'app/domain/night';
import { computeBackupAt, computeWarblerDueAt } from 'app/domain/nightTimeline';
import { computeWakeAt } from 'app/domain/nightTransitions';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import { MINUTE_MS } from 'app/domain/units';
import { useSettings } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';
import { layout } from 'app/theme/layout';

/** The times of the ramp, the warbler and the backup, for a night or a nap that starts now. */
export function ScheduleTimes({ napMinutes }: { napMinutes: NapMinutes | null }): ReactElement {
  const { t } = useTranslation();
  const settings = useSettings((values) => values);
  const plan = {
    wakeAt: computeWakeAt(settings, napMinutes, useNow(MINUTE_MS)),
    style: settings.style,
  };
  const events = [
    { label: t('schedule.birdsBegin'), at: plan.wakeAt },
    { label: t('schedule.warbler'), at: computeWarblerDueAt(plan) },
    { label: t('schedule.backup'), at: computeBackupAt(plan) },
  ];
  return (
    <View style={styles.row}>
      {events.map(({ label, at }) => (
        <View key={label} accessible>
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
          <ClockText variant="figureLarge" size={24} minutesOfDay={getMinutesOfDay(at)} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: layout.gap,
    paddingHorizontal: 4,
  },
});
