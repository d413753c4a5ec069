import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { getAlarmSubject, type Alarm } from 'app/domain/alarm';
import { addLocalDays, getLocalDate, type LocalDate } from 'app/domain/localDate';
import { findNextWeekdayAlarm, listSkippedDates } from 'app/domain/weekdayAlarms';
import { useAlarmStore, useFormatters } from 'app/stores/hooks';
import { useTaskRunner } from 'app/stores/useTaskRunner';
import { useWeekdayAlarmInputs } from 'app/stores/useWeekdayAlarmInputs';
import { sharedStyles } from 'app/theme/sharedStyles';

import { Button } from './Button';
import { useIsShortWindow } from './hooks/useIsShortWindow';
import { Icon } from './Icon';
import { Text } from './Text';

/** With less space than this for the text, the buttons move to their own line. */
const MIN_STATUS_WIDTH = 100;

interface StatusRowProps extends Pick<ViewProps, 'style'> {
  title: string;
  note?: string;
  isFailure?: boolean;
  actions: { label: string; accessibilityLabel?: string; onPress: () => void }[];
}

/** The next backup alarm with Skip and Undo. It renders nothing when there is none. */
export function NextAlarmRow({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const navigation = useNavigation();
  const isShort = useIsShortWindow();
  const runTask = useTaskRunner();
  const alarms = useAlarmStore((state) => state);
  const inputs = useWeekdayAlarmInputs();
  const nextAlarm = findNextWeekdayAlarm(inputs);
  const { orphanAlarm } = alarms;

  function formatDay(date: LocalDate): string {
    const isWithinWeek = date < addLocalDays(getLocalDate(inputs.now), 7);
    return formatDate(date, isWithinWeek ? 'weekdayShort' : 'dayMonthShort');
  }

  function formatAlarm({ fireAt }: Alarm): string {
    return t('nextAlarm.scheduled', {
      day: formatDay(getLocalDate(fireAt)),
      time: formatTime(fireAt),
    });
  }

  if (orphanAlarm && orphanAlarm.fireAt > inputs.now) {
    const stopOrphanAlarm = (): void => runTask(alarms.stopAlarm(orphanAlarm));
    return (
      <StatusRow
        style={style}
        title={formatAlarm(orphanAlarm)}
        actions={[{ label: t('nextAlarm.turnOff'), onPress: stopOrphanAlarm }]}
      />
    );
  }
  if (!nextAlarm) return null;
  if (alarms.hasWeekdayAlarmFailure) {
    const openAlarmCheck = (): void => navigation.navigate('AlarmCheck');
    return (
      <StatusRow
        style={style}
        isFailure
        title={t('nextAlarm.notScheduled')}
        actions={[{ label: t('nextAlarm.check'), onPress: openAlarmCheck }]}
      />
    );
  }

  const nextDate = getAlarmSubject(nextAlarm);
  const skipAction = {
    label: t('nextAlarm.skip'),
    accessibilityLabel: t('nextAlarm.skipLabel', { date: formatDate(nextDate, 'weekdayDayMonth') }),
    onPress: () => alarms.dismissWeekdayAlarm(nextDate),
  };
  const skippedDate = listSkippedDates(inputs).findLast((date) => date < nextDate);
  if (!skippedDate)
    return <StatusRow style={style} title={formatAlarm(nextAlarm)} actions={[skipAction]} />;

  const undoAction = {
    label: t('nextAlarm.undo'),
    accessibilityLabel: t('nextAlarm.undoLabel', {
      date: formatDate(skippedDate, 'weekdayDayMonth'),
    }),
    onPress: () => alarms.restoreWeekdayAlarm(skippedDate),
  };
  // Undo takes Skip's position, so that a double tap cannot skip a second day unnoticed.
  return (
    <StatusRow
      style={style}
      title={formatAlarm(nextAlarm)}
      note={t('nextAlarm.skipped', { day: formatDay(skippedDate) })}
      actions={isShort ? [undoAction] : [skipAction, undoAction]}
    />
  );
}

function StatusRow({
  title,
  note,
  isFailure = false,
  actions,
  style,
}: StatusRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View accessible style={[styles.status, { flexBasis: MIN_STATUS_WIDTH * fontScale }]}>
        <Icon
          name={isFailure ? 'shield-off' : 'shield'}
          size={15}
          color={isFailure ? 'danger' : 'textMuted'}
        />
        <View style={sharedStyles.shrink}>
          <Text size={14} color={isFailure ? 'danger' : 'textOnSky'}>
            {title}
          </Text>
          {note !== undefined && (
            <Text size={12} color="textMuted">
              {note}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.actions}>
        {actions.map((action) => (
          <Button key={action.label} variant="text" {...action} style={styles.action} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  status: { ...sharedStyles.row, flexGrow: 1, flexShrink: 1, gap: 8, paddingVertical: 4 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
  },
  action: { paddingHorizontal: 8 },
});
