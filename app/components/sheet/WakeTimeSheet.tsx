import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { computeWarblerDueAt } from 'app/domain/nightTimeline';
import type { WakeStyle } from 'app/domain/ramp';
import { MINUTE_MS } from 'app/domain/units';
import { computeNextWakeAt, serializeWakeTime } from 'app/domain/wakeTime';
import { useFormatters } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';

import { TimeSheet } from './TimeSheet';

interface WakeTimeSheetProps {
  description?: string;
  wakeStyle: WakeStyle;
  initialMinutesOfDay: number;
  onSubmit: (wakeTime: string) => void;
  onClose: () => void;
}

/** Takes a typed wake time, and confirms it with the time until the ramp and the warbler's time. */
export function WakeTimeSheet({
  wakeStyle,
  onSubmit,
  ...sheetProps
}: WakeTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime, formatTimeUntil } = useFormatters();
  const now = useNow(MINUTE_MS);

  function describeTime(minutesOfDay: number): string {
    const wakeAt = computeNextWakeAt(serializeWakeTime(minutesOfDay), now);
    return t('knob.typedTimeSummary', {
      duration: formatTimeUntil(wakeAt, now),
      time: formatTime(computeWarblerDueAt({ wakeAt, style: wakeStyle })),
    });
  }

  return (
    <TimeSheet
      {...sheetProps}
      title={t('knob.label')}
      describeTime={describeTime}
      onSubmit={(minutesOfDay) => onSubmit(serializeWakeTime(minutesOfDay))}
    />
  );
}
