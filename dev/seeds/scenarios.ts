import { createWeekdayAlarm } from 'app/domain/alarm';
import { resolveLocale } from 'app/domain/language';
import { getUtcOffsetMinutes } from 'app/domain/localDate';
import type { Settings } from 'app/domain/settings';
import { createTranslator } from 'app/i18n/translator';
import type { FakeDevice } from 'dev/fakes/FakeDevice';

export interface Scenario {
  /** A local time. Defaults to the real time. */
  now?: string;
  /** Without settings, the scenario is a fresh install that has been granted no permission. */
  settings?: Partial<Settings>;
  nightCount?: number;
  /** Per night. */
  motionEventCount?: number;
  /** The local start time of a night that is still open. */
  goodNightAt?: string;
  isDatabaseUnreadable?: boolean;
  configureDevice?: (device: FakeDevice) => void;
}

const EVENING = '2027-02-11T22:48';
const MORNING = '2027-02-12T07:10';

const SETTINGS: Partial<Settings> = {
  wakeTime: '06:30',
  sleepSound: 'rainyNight',
  captureEnabled: true,
  backupDays: [1, 2, 3, 4, 5],
  // Tokyo in Japan's zone, and the same latitude and solar time in any other zone.
  lat: 35.6581,
  lon: Math.min(180, 4.7414 + getUtcOffsetMinutes(new Date(EVENING)) / 4),
  tz: new Intl.DateTimeFormat().resolvedOptions().timeZone,
};

const WITH_HISTORY = { settings: SETTINGS, nightCount: 56 };
const OPEN_NIGHT = { ...WITH_HISTORY, goodNightAt: EVENING };

export const SCENARIOS = {
  fresh: {},
  firstEvening: { now: EVENING },
  evening: { ...WITH_HISTORY, now: EVENING },
  day: {
    ...WITH_HISTORY,
    now: '2027-02-11T14:10',
    settings: { ...SETTINGS, knobLocked: true, backupDays: [] },
  },
  sleeping: { ...OPEN_NIGHT, now: '2027-02-11T23:14' },
  rampStart: { ...OPEN_NIGHT, now: '2027-02-12T06:30:20' },
  ringing: { ...OPEN_NIGHT, now: '2027-02-12T06:43' },
  warbler: { ...OPEN_NIGHT, now: '2027-02-12T06:50' },
  missedAlarm: { ...OPEN_NIGHT, now: MORNING },
  morning: { ...WITH_HISTORY, now: MORNING },
  oneNight: { now: MORNING, settings: { wakeTime: '06:30' }, nightCount: 1 },
  oneMonth: { ...WITH_HISTORY, now: MORNING, nightCount: 30, motionEventCount: 42 },
  tenYears: { ...WITH_HISTORY, now: MORNING, nightCount: 3650, motionEventCount: 42 },
  polarNight: { now: '2027-12-21T21:30', settings: { ...SETTINGS, lat: 69.6492 }, nightCount: 5 },
  travel: { ...WITH_HISTORY, now: EVENING, settings: { ...SETTINGS, tz: 'Antarctica/Troll' } },
  databaseError: { now: EVENING, isDatabaseUnreadable: true },
  warnings: {
    ...WITH_HISTORY,
    now: EVENING,
    configureDevice: ({ alarmScheduler, deviceStatus }) => {
      alarmScheduler.permission = 'blocked';
      deviceStatus.mediaVolume = 0.2;
      deviceStatus.isSilentMode = true;
      deviceStatus.battery = { level: 0.18, isCharging: false };
    },
  },
  weekdayAlarm: {
    ...WITH_HISTORY,
    now: '2027-02-12T06:30:10',
    configureDevice: ({ alarmScheduler, localization }) => {
      const { t } = createTranslator(resolveLocale(localization.languageTags).language);
      const alarm = createWeekdayAlarm('2027-02-12', new Date('2027-02-12T06:30'));
      const text = t('notifications.weekday', { returnObjects: true });
      alarmScheduler.records = [{ alarm, text, state: 'delivered' }];
    },
  },
} satisfies Record<string, Scenario>;

export type ScenarioName = keyof typeof SCENARIOS;

export function getScenario(name: string): Scenario {
  if (name in SCENARIOS) return SCENARIOS[name as ScenarioName];
  throw new RangeError(
    `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received "${name}"`,
  );
}
