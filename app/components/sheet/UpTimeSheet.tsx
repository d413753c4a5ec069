import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Night } from 'app/domain/night';
import { getMinutesOfDay } from 'app/domain/timeOfDay';
import { resolveUpAt } from 'app/domain/upTime';
import { useFormatters, useServices } from 'app/stores/hooks';

import { TimeSheet } from './TimeSheet';

interface UpTimeSheetProps {
  night: Night;
  onSubmit: (upAt: Date) => void;
  /** Also called after onSubmit. */
  onClose: () => void;
}

/** Asks for the get-up time of night, and accepts only a time between goodNightAt and now. */
export function UpTimeSheet({ night, onSubmit, onClose }: UpTimeSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatTime } = useFormatters();
  const { clock } = useServices();
  const bedtime = formatTime(night.goodNightAt, night.startUtcOffsetMinutes);

  function describeTime(minutesOfDay: number): string {
    const result = resolveUpAt(night, minutesOfDay, clock.getNow());
    if ('error' in result) return t(`upTime.errors.${result.error}`, { time: bedtime });
    const duration = formatDuration(result.upAt.getTime() - night.goodNightAt.getTime());
    return t('upTime.timeInBed', { duration });
  }

  function validateTime(minutesOfDay: number): string | undefined {
    const result = resolveUpAt(night, minutesOfDay, clock.getNow());
    return 'error' in result ? describeTime(minutesOfDay) : undefined;
  }

  function handleSubmit(minutesOfDay: number): void {
    const result = resolveUpAt(night, minutesOfDay, clock.getNow());
    if ('upAt' in result) onSubmit(result.upAt);
  }

  return (
    <TimeSheet
      title={t('upTime.title')}
      description={t('upTime.description', { time: bedtime })}
      initialMinutesOfDay={getMinutesOfDay(night.upAt ?? night.backupAt, night.endUtcOffsetMinutes)}
      describeTime={describeTime}
      validateTime={validateTime}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
