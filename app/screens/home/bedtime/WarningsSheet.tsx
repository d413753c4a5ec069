import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { Callout } from 'app/components/Callout';
import { RowList } from 'app/components/Card';
import { ConditionCallout } from 'app/components/ConditionCallout';
import { Sheet } from 'app/components/sheet/Sheet';
import { getBatteryHint } from 'app/domain/deviceConditions';
import { getLocalDate } from 'app/domain/localDate';
import { listNightWarnings, type NightWarning } from 'app/domain/nightWarnings';
import { computeNextWakeAt } from 'app/domain/wakeTime';
import { useAlarmStore, useFormatters } from 'app/stores/hooks';
import type { BedtimePrompt } from 'app/stores/useBedtimeFlow';
import { useDeviceConditions } from 'app/stores/useDeviceConditions';
import { useWeekdayAlarmInputs } from 'app/stores/useWeekdayAlarmInputs';

interface WarningsSheetProps {
  prompt: BedtimePrompt;
  onStart: () => void;
  onClose: () => void;
}

/** Lists what is wrong, each with its remedy. An item disappears once it is fixed. */
export function WarningsSheet({ prompt, onStart, onClose }: WarningsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatTimeUntil } = useFormatters();
  const dismissWeekdayAlarm = useAlarmStore((state) => state.dismissWeekdayAlarm);
  const conditions = useDeviceConditions() ?? prompt.conditions;
  const inputs = useWeekdayAlarmInputs();
  const warnings = listNightWarnings(conditions, prompt.napMinutes, inputs);
  const batteryHint = getBatteryHint(conditions);
  const wakeAt = computeNextWakeAt(inputs.settings.wakeTime, inputs.now);
  const wakeDate = getLocalDate(wakeAt);
  const time = formatTime(wakeAt);

  function renderWarning(warning: NightWarning): ReactElement {
    switch (warning) {
      case 'distantWakeTime':
        return (
          <Callout
            key={warning}
            icon="clock"
            title={t('bedtime.warnings.distantWakeTime.title', {
              duration: formatTimeUntil(wakeAt, inputs.now),
            })}
            description={t('bedtime.warnings.distantWakeTime.description', {
              date: formatDate(wakeDate, 'weekdayLong'),
              time,
            })}
            action={{ label: t('bedtime.warnings.distantWakeTime.action'), onPress: onClose }}
          />
        );
      case 'weekdayAlarmStays':
        return (
          <Callout
            key={warning}
            icon="shield"
            title={t('bedtime.warnings.weekdayAlarmStays.title')}
            description={t('bedtime.warnings.weekdayAlarmStays.description', { time })}
            action={{
              label: t('bedtime.warnings.weekdayAlarmStays.action'),
              onPress: () => dismissWeekdayAlarm(wakeDate),
            }}
          />
        );
      default:
        return <ConditionCallout key={warning} name={warning} conditions={conditions} />;
    }
  }

  const startLabel = t(
    warnings.length > 0 ? 'bedtime.warnings.startAnyway' : 'bedtime.warnings.start',
  );
  return (
    <Sheet
      title={t('bedtime.warnings.title')}
      onClose={onClose}
      footer={<Button icon="moon" label={startLabel} onPress={onStart} />}
    >
      <RowList>
        {warnings.map(renderWarning)}
        {warnings.length === 0 && (
          <Callout
            icon="check"
            iconColor="success"
            title={t('bedtime.warnings.allSet')}
            description={t('bedtime.warnings.allSetDescription')}
          />
        )}
        {batteryHint && <ConditionCallout name={batteryHint} conditions={conditions} />}
      </RowList>
    </Sheet>
  );
}
