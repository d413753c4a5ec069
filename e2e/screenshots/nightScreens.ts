import type { PreviewPage } from '../previewPage';
import type { ScreenState } from './screenState';

/** Returns the steps that press the buttons with these translation keys, in order. */
function pressButtons(...keys) {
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
  { name: 'home-help', scenario: 'evening', reachState: pressButtons('common.help') },
  { name: 'home-time-entry', scenario: 'evening', reachState: tapKnob },
  { name: 'home-time-invalid', scenario: 'evening', reachState: submitInvalidTime },
  {
    name: 'home-wake-style',
    scenario: 'evening',
    reachState: pressButtons('wakeStyle.title', 'wakeStyle.preview'),
  },
  { name: 'home-sleep-sound', scenario: 'evening', reachState: pressButtons('sleepSound.title') },
  { name: 'home-nap', scenario: 'day', reachState: pressButtons('home.nap') },
  { name: 'player', scenario: 'morning', reachState: pressButtons('home.morningBirds') },
  {
    name: 'bedtime-notifications',
    scenario: 'firstEvening',
    reachState: pressButtons('home.goodNight'),
  },
  {
    name: 'bedtime-capture',
    scenario: 'firstEvening',
    reachState: pressButtons('home.goodNight', 'bedtime.notifications.continue'),
  },
  { name: 'bedtime-warnings', scenario: 'warnings', reachState: pressButtons('home.goodNight') },
  {
    name: 'bedtime-after-three',
    scenario: 'evening',
    now: '2027-02-12T03:20',
    reachState: pressButtons('home.goodNight'),
  },
  { name: 'bedtime-distant', scenario: 'day', reachState: pressButtons('home.goodNight') },
  { name: 'night-mode', scenario: 'sleeping' },
  {
    name: 'night-mode-warnings',
    scenario: 'warnings',
    reachState: pressButtons('home.goodNight', 'bedtime.warnings.startAnyway'),
  },
  { name: 'night-mode-stop', scenario: 'sleeping', reachState: pressButtons('nightMode.stop') },
  {
    name: 'night-mode-time-entry',
    scenario: 'sleeping',
    reachState: pressButtons('nightMode.changeTime'),
  },
  { name: 'ringing-start', scenario: 'rampStart' },
  { name: 'ringing', scenario: 'ringing' },
  { name: 'ringing-warbler', scenario: 'warbler' },
  { name: 'ringing-snoozed', scenario: 'ringing', reachState: pressButtons('ringing.snooze') },
  { name: 'ringing-choice', scenario: 'ringing', reachState: pressButtons('ringing.up') },
  { name: 'summary', scenario: 'ringing', reachState: pressButtons('ringing.up', 'common.done') },
  {
    name: 'summary-up-early',
    scenario: 'sleeping',
    now: '2027-02-12T05:50',
    reachState: pressButtons('nightMode.stop', 'ringing.up'),
  },
  {
    name: 'summary-backup-rang',
    scenario: 'missedAlarm',
    reachState: pressButtons('missedAlarm.upNow'),
  },
  { name: 'missed-alarm', scenario: 'missedAlarm' },
  { name: 'weekday-alarm', scenario: 'weekdayAlarm' },
];
