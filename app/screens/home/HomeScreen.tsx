import { useState, type ReactElement } from 'react';

import { WakeTimeSheet } from 'app/components/sheet/WakeTimeSheet';
import { SleepSoundSheet } from 'app/components/sound/SleepSoundSheet';
import { getCoordinates } from 'app/domain/coordinates';
import { getLocalDate } from 'app/domain/localDate';
import { getNextSunEvents } from 'app/domain/sunSchedule';
import { MINUTE_MS } from 'app/domain/units';
import { parseWakeTime } from 'app/domain/wakeTime';
import { useSettings, useUpdateSettings } from 'app/stores/hooks';
import { useBedtimeFlow } from 'app/stores/useBedtimeFlow';
import { useNow } from 'app/stores/useNow';
import { skies } from 'app/theme/skies';

import { BedtimeSheets } from './bedtime/BedtimeSheets';
import { HomeActions } from './HomeActions';
import { HomeLayout } from './HomeLayout';
import { NapSheet } from './NapSheet';
import { SeasonHeader } from './SeasonHeader';
import { SettingChips } from './SettingChips';
import { SunTimes } from './SunTimes';
import { WakeStyleSheet } from './WakeStyleSheet';

/** Without a location, the day sky is shown between these hours. */
const DEFAULT_SUNRISE_HOUR = 6;
const DEFAULT_SUNSET_HOUR = 18;

type SheetName = 'wakeTime' | 'wakeStyle' | 'sleepSound' | 'nap';

export function HomeScreen(): ReactElement {
  const settings = useSettings((values) => values);
  const updateSettings = useUpdateSettings();
  const now = useNow(MINUTE_MS);
  const bedtimeFlow = useBedtimeFlow();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const coordinates = getCoordinates(settings);
  const sunEvents = coordinates && getNextSunEvents(now, coordinates);
  const isDay =
    sunEvents?.isSunUp ??
    (now.getHours() >= DEFAULT_SUNRISE_HOUR && now.getHours() < DEFAULT_SUNSET_HOUR);

  return (
    <>
      <HomeLayout
        sky={isDay ? skies.day : skies.evening}
        header={<SeasonHeader date={getLocalDate(now)} />}
        sunTimes={<SunTimes sunEvents={sunEvents} now={now} />}
        chips={
          <SettingChips
            onOpenStyle={() => setOpenSheet('wakeStyle')}
            onOpenSleepSound={() => setOpenSheet('sleepSound')}
          />
        }
        actions={
          <HomeActions
            onGoodNight={() => bedtimeFlow.beginFlow(null)}
            onNap={() => setOpenSheet('nap')}
          />
        }
        onTypeTime={() => setOpenSheet('wakeTime')}
      />
      {openSheet === 'wakeTime' && (
        <WakeTimeSheet
          wakeStyle={settings.style}
          initialMinutesOfDay={parseWakeTime(settings.wakeTime)}
          onSubmit={(wakeTime) => updateSettings({ wakeTime })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'wakeStyle' && <WakeStyleSheet onClose={closeSheet} />}
      {openSheet === 'sleepSound' && <SleepSoundSheet onClose={closeSheet} />}
      {openSheet === 'nap' && <NapSheet onStart={bedtimeFlow.beginFlow} onClose={closeSheet} />}
      <BedtimeSheets flow={bedtimeFlow} />
    </>
  );
}
