import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ClockText } from 'app/components/ClockText';
import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { Icon } from 'app/components/Icon';
import { CurrentMoon } from 'app/components/moon/CurrentMoon';
import { Text } from 'app/components/Text';
import { Touchable } from 'app/components/Touchable';
import type { Night } from 'app/domain/night';
import { computeWarblerDueAt } from 'app/domain/nightTimeline';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import { MINUTE_MS } from 'app/domain/units';
import { useFormatters } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

export function NightClock({
  night,
  onChangeTime,
}: {
  night: Night;
  onChangeTime: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeUntil } = useFormatters();
  const now = useNow(MINUTE_MS);
  const isShort = useIsShortWindow();
  const wakeText = t('nightMode.birdsBeginAt', { time: formatTime(night.wakeAt) });
  const detailText = [
    t('knob.timeUntil', { duration: formatTimeUntil(night.wakeAt, now) }),
    t('schedule.warblerAt', { time: formatTime(computeWarblerDueAt(night)) }),
  ].join(' · ');
  const schedule = (
    <View style={styles.schedule}>
      <View style={styles.wakeRow}>
        <Icon name="feather" size={16} color="nightText" />
        <Text size={16} color="nightText" align="center" style={sharedStyles.shrink}>
          {wakeText}
        </Text>
        {!night.isNap && <Icon name="chevron-right" size={16} color="nightText" />}
      </View>
      <Text variant="caption" color="nightText" align="center">
        {detailText}
      </Text>
    </View>
  );

  return (
    <View style={sharedStyles.center}>
      <CurrentMoon size={40} litColor={colors.nightClock} shadowColor={colors.nightSurface} />
      <ClockText minutesOfDay={getMinutesOfDay(now)} size={isShort ? 72 : 88} color="nightClock" />
      {night.isNap ? (
        schedule
      ) : (
        <Touchable
          aria-label={[wakeText, detailText, t('nightMode.changeTime')].join(', ')}
          onPress={onChangeTime}
          style={styles.scheduleButton}
        >
          {schedule}
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scheduleButton: { maxWidth: '100%' },
  schedule: { alignItems: 'center', maxWidth: '100%', gap: 2, paddingVertical: 4 },
  wakeRow: { ...sharedStyles.row, gap: 8, maxWidth: '100%' },
});
