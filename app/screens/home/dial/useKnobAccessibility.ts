import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { useAdjustableProps } from 'app/components/hooks/useAdjustableProps';
import { wrapValue } from 'app/domain/range';
import { MINUTE_MS, MINUTES_PER_DAY } from 'app/domain/units';
import { computeNextWakeAt, parseWakeTime, serializeWakeTime } from 'app/domain/wakeTime';
import { useFormatters, useSettings, useUpdateSettings } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';

const STEP_MINUTES = 5;

/** Returns the props with which a screen reader sets, types and locks the time without a gesture. */
export function useKnobAccessibility(onTypeTime: () => void, onToggleLock: () => void): ViewProps {
  const { t } = useTranslation();
  const { formatTimeOfDay, formatTimeUntil } = useFormatters();
  const now = useNow(MINUTE_MS);
  const wakeTime = useSettings((settings) => settings.wakeTime);
  const isLocked = useSettings((settings) => settings.knobLocked);
  const updateSettings = useUpdateSettings();
  const minutesOfDay = parseWakeTime(wakeTime);
  const time = formatTimeOfDay(minutesOfDay);

  function shiftWakeTime(direction: number): void {
    const shiftedMinutes = wrapValue(minutesOfDay + direction * STEP_MINUTES, MINUTES_PER_DAY);
    if (!isLocked) updateSettings({ wakeTime: serializeWakeTime(shiftedMinutes) });
  }

  const lockAction = {
    name: 'toggleLock',
    label: t(isLocked ? 'knob.unlock' : 'knob.lock'),
    onAction: onToggleLock,
  };
  const typeAction = { name: 'activate', label: t('knob.typeTime'), onAction: onTypeTime };
  const adjustableProps = useAdjustableProps(
    shiftWakeTime,
    isLocked ? [lockAction] : [typeAction, lockAction],
  );
  return {
    ...adjustableProps,
    'aria-label': t('knob.label'),
    'aria-valuetext': isLocked ? t('knob.lockedValue', { time }) : time,
    accessibilityHint: t('knob.timeUntil', {
      duration: formatTimeUntil(computeNextWakeAt(wakeTime, now), now),
    }),
  };
}
