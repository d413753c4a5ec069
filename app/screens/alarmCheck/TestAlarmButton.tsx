import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { SECOND_MS } from 'app/domain/units';
import { useAlarmStore, useFormatters } from 'app/stores/hooks';
import { useNow } from 'app/stores/useNow';
import { useTaskRunner } from 'app/stores/useTaskRunner';

export function TestAlarmButton({ isPermitted }: { isPermitted: boolean }): ReactElement {
  const { t } = useTranslation();
  const { formatDurationWithSeconds } = useFormatters();
  const runTask = useTaskRunner();
  const scheduleTestAlarm = useAlarmStore((state) => state.scheduleTestAlarm);
  const [fireAtMs, setFireAtMs] = useState(0);
  const remainingMs = fireAtMs - useNow(SECOND_MS).getTime();
  const isCountingDown = remainingMs > 0;
  return (
    <Button
      icon="bell"
      label={
        isCountingDown
          ? t('alarmCheck.testCountdown', { duration: formatDurationWithSeconds(remainingMs) })
          : t('alarmCheck.test')
      }
      isDisabled={isCountingDown || !isPermitted}
      onPress={() =>
        runTask(scheduleTestAlarm().then((alarm) => setFireAtMs(alarm.fireAt.getTime())))
      }
    />
  );
}
