import type { ParseKeys } from 'i18next';

import type { ScreenState } from './screenState';
import type { PreviewPage } from '../previewPage';

/** Returns the steps that press the buttons with these translation keys, in order. */
function createPressSteps(...keys: ParseKeys[]) {
  return (preview: PreviewPage) => preview.pressButtonsByKey(...keys);
}

function tapKnob(preview: PreviewPage) {
  return preview.pressControl('slider', preview.t('knob.label'));
}

async function submitInvalidTime(preview: PreviewPage) {
  await tapKnob(preview);
  await preview.getControl('textbox', preview.t('timeEntry.label')).fill('25:00');
  await preview.pressButtonsByKey('common.save');
}

function skipNextAlarm(preview: PreviewPage) {
  return preview.page.getByText(preview.t('nextAlarm.skip'), { exact: true }).click();
}

export const NIGHT_SCREENS: ScreenState[] = [
  { name: 'home', scenario: 'evening' },
  { name: 'home-day-locked', scenario: 'day' },
  { name: 'home-first-launch', scenario: 'firstEvening' },
  { name: 'home-polar-night', scenario: 'polarNight' },
  { name: 'home-new-zone', scenario: 'travel' },
  { name: 'home-backup-not-set', scenario: 'warnings' },
  { name: 'home-alarm-skipped', scenario: 'evening', reachState: skipNextAlarm },
  { name: 'home-help', scenario: 'evening', reachState: createPressSteps('common.help') },
  { name: 'home-time-entry', scenario: 'evening', reachState: tapKnob },
  { name: 'home-time-invalid', scenario: 'evening', reachState: submitInvalidTime },
  {
    name: 'home-wake-style',
    scenario: 'evening',
    reachState: createPressSteps('wakeStyle.title', 'wakeStyle.preview'),
  },
  {
    name: 'home-sleep-sound',
    scenario: 'evening',
    reachState: createPressSteps('sleepSound.title'),
  },
  { name: 'home-nap', scenario: 'day', reachState: createPressSteps('home.nap') },
  { name: 'player', scenario: 'morning', reachState: createPressSteps('home.morningBirds') },
  {
    name: 'bedtime-notifications',
    scenario: 'firstEvening',
    reachState: createPressSteps('home.goodNight'),
  },
  {
    name: 'bedtime-capture',
    scenario: 'firstEvening',
    reachState: createPressSteps('home.goodNight', 'bedtime.notifications.continue'),
  },
  {
    name: 'bedtime-warnings',
    scenario: 'warnings',
    reachState: createPressSteps('home.goodNight'),
  },
  {
    name: 'bedtime-after-three',
    scenario: 'evening',
    now: '2027-02-12T03:20',
    reachState: createPressSteps('home.goodNight'),
  },
  { name: 'bedtime-distant', scenario: 'day', reachState: createPressSteps('home.goodNight') },
  { name: 'night-mode', scenario: 'sleeping' },
  {
    name: 'night-mode-warnings',
    scenario: 'warnings',
    reachState: createPressSteps('home.goodNight', 'bedtime.warnings.startAnyway'),
  },
  { name: 'night-mode-stop', scenario: 'sleeping', reachState: createPressSteps('nightMode.stop') },
  {
    name: 'night-mode-time-entry',
    scenario: 'sleeping',
    reachState: createPressSteps('nightMode.changeTime'),
  },
  { name: 'ringing-start', scenario: 'rampStart' },
  { name: 'ringing', scenario: 'ringing' },
  { name: 'ringing-warbler', scenario: 'warbler' },
  { name: 'ringing-snoozed', scenario: 'ringing', reachState: createPressSteps('ringing.snooze') },
  { name: 'ringing-choice', scenario: 'ringing', reachState: createPressSteps('ringing.up') },
  {
    name: 'summary',
    scenario: 'ringing',
    reachState: createPressSteps('ringing.up', 'common.done'),
  },
  {
    name: 'summary-up-early',
    scenario: 'sleeping',
    now: '2027-02-12T05:50',
    reachState: createPressSteps('nightMode.stop', 'ringing.up'),
  },
  {
    name: 'summary-backup-rang',
    scenario: 'missedAlarm',
    reachState: createPressSteps('missedAlarm.upNow'),
  },
  { name: 'missed-alarm', scenario: 'missedAlarm' },
  { name: 'weekday-alarm', scenario: 'weekdayAlarm' },
];
