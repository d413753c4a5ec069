import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { AlarmButton } from 'app/components/scene/AlarmButton';
import { SceneHeader } from 'app/components/scene/SceneHeader';
import { SceneScreen } from 'app/components/scene/SceneScreen';
import { UpTimeSheet } from 'app/components/sheet/UpTimeSheet';
import { Text } from 'app/components/Text';
import { useFormatters, useNightStore } from 'app/stores/hooks';
import { skies } from 'app/theme/skies';

/** Shown when the app returns too late to play the open night's alarm. */
export function MissedAlarmScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const night = useNightStore((state) => state.openNight);
  const completeNight = useNightStore((state) => state.completeNight);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!night) return null;

  const header = night.backupFired ? (
    <SceneHeader
      title={t('missedAlarm.backupFiredTitle')}
      caption={t('missedAlarm.backupFiredDescription', { time: formatTime(night.backupAt) })}
    />
  ) : (
    <SceneHeader
      title={t('missedAlarm.silentTitle')}
      caption={t('missedAlarm.silentDescription')}
    />
  );
  return (
    <>
      <SceneScreen sky={skies.dawn} daylightFraction={1} hasWarbler={false} header={header}>
        <Text variant="title" align="center">
          {t('missedAlarm.question')}
        </Text>
        <AlarmButton label={t('missedAlarm.upNow')} onPress={completeNight} />
        <Button
          variant="secondary"
          label={t('missedAlarm.upEarlier')}
          onPress={() => setIsSheetOpen(true)}
        />
      </SceneScreen>
      {isSheetOpen && (
        <UpTimeSheet night={night} onSubmit={completeNight} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
