import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import { getLocalDate, listWeekdays } from 'app/domain/localDate';
import { parseWakeTime } from 'app/domain/wakeTime';
import { findNextWeekdayAlarm } from 'app/domain/weekdayAlarms';
import { useAlarmStore, useFormatters, useLocale, useUpdateSettings } from 'app/stores/hooks';
import { useTaskRunner } from 'app/stores/useTaskRunner';
import { useWeekdayAlarmInputs } from 'app/stores/useWeekdayAlarmInputs';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

export function BackupDaysPicker(): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTimeOfDay, formatWeekday } = useFormatters();
  const firstWeekday = useLocale((state) => state.firstWeekday);
  const inputs = useWeekdayAlarmInputs();
  const updateSettings = useUpdateSettings();
  const runTask = useTaskRunner();
  const hasFailure = useAlarmStore((state) => state.hasWeekdayAlarmFailure);
  const promptForPermission = useAlarmStore((state) => state.promptForPermission);
  const { backupDays, wakeTime } = inputs.settings;
  const nextAlarm = findNextWeekdayAlarm(inputs);

  function toggleDay(weekday: number): void {
    const otherDays = backupDays.filter((day) => day !== weekday);
    updateSettings({
      backupDays: backupDays.includes(weekday) ? otherDays : [...otherDays, weekday].sort(),
    });
    if (backupDays.length === 0) runTask(promptForPermission());
  }

  function formatCaption(): string {
    const time = formatTimeOfDay(parseWakeTime(wakeTime));
    if (!nextAlarm) return t('settings.backupDays.none', { time });
    if (hasFailure) return t('settings.backupDays.failed');
    return t('settings.backupDays.some', {
      time,
      date: formatDate(getLocalDate(nextAlarm.fireAt), 'weekdayDayMonth'),
    });
  }

  return (
    <View style={styles.picker}>
      <View style={styles.days}>
        {listWeekdays(firstWeekday).map((weekday) => {
          const isSelected = backupDays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'weekdayLong')}
              aria-checked={isSelected}
              onPress={() => toggleDay(weekday)}
              style={styles.touchTarget}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text
                  variant="bodyStrong"
                  color={isSelected ? 'onAccent' : 'textMuted'}
                  maxFontSizeMultiplier={1.6}
                >
                  {formatWeekday(weekday, 'weekdayNarrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
      <Text variant="caption" color={nextAlarm && hasFailure ? 'danger' : 'textMuted'}>
        {formatCaption()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: layout.gap, paddingVertical: 14 },
  days: { flexDirection: 'row', marginHorizontal: -6 },
  touchTarget: {
    ...sharedStyles.center,
    flex: 1,
    minHeight: layout.minTouchSize,
    paddingHorizontal: 3,
  },
  day: {
    ...sharedStyles.center,
    width: '100%',
    maxWidth: layout.minTouchSize,
    maxHeight: layout.minTouchSize,
    aspectRatio: 1,
    borderRadius: layout.minTouchSize / 2,
    backgroundColor: colors.surfaceRaised,
  },
  selectedDay: { backgroundColor: colors.accent },
});
