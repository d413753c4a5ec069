import { useTranslation } from 'react-i18next';
import type { AccessibilityActionEvent, ViewProps } from 'react-native';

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

  function shiftWakeTime(stepMinutes: number): void {
    updateSettings({
      wakeTime: serializeWakeTime(wrapValue(minutesOfDay + stepMinutes, MINUTES_PER_DAY)),
    });
  }

  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'toggleLock') return onToggleLock();
    if (isLocked) return;
    if (actionName === 'activate') onTypeTime();
    else shiftWakeTime(actionName === 'increment' ? STEP_MINUTES : -STEP_MINUTES);
  }

  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': t('knob.label'),
    'aria-valuetext': isLocked ? t('knob.lockedValue', { time }) : time,
    accessibilityHint: t('knob.timeUntil', {
      duration: formatTimeUntil(computeNextWakeAt(wakeTime, now), now),
    }),
    accessibilityActions: [
      { name: 'increment' },
      { name: 'decrement' },
      { name: 'activate', label: t('knob.typeTime') },
      { name: 'toggleLock', label: t(isLocked ? 'knob.unlock' : 'knob.lock') },
    ],
    onAccessibilityAction: handleAction,
  };
}
