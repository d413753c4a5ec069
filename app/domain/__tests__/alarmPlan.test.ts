import { createWeekdayAlarm } from 'app/domain/alarm';
import { computeAlarmPlan } from 'app/domain/alarmPlan';
import { createDismissal } from 'app/domain/dismissal';

const DUE_ALARM = createWeekdayAlarm('2027-02-09', new Date('2027-02-09T07:00Z'));

function computePlanAt(time, dismissedDates = []) {
  const inputs = {
    platform: 'ios',
    settings: { wakeTime: '07:00', backupDays: [2] },
    now: new Date(`2027-02-09T${time}`),
    dismissals: dismissedDates.map(createDismissal),
    openNight: null,
    storedBackupAt: null,
    knownNightIds: [],
    hasNewBackup: false,
  };
  return computeAlarmPlan(inputs, [DUE_ALARM]);
}

test('an alarm that has just come due is not obsolete, since delivery can be late', () => {
  expect(computePlanAt('07:05').obsoleteAlarms).toEqual([]);
});

test('an alarm that came due an hour ago is obsolete', () => {
  expect(computePlanAt('08:00').obsoleteAlarms).toEqual([DUE_ALARM]);
});

test('a due alarm of a dismissed date is obsolete', () => {
  expect(computePlanAt('07:05', ['2027-02-09']).obsoleteAlarms).toEqual([DUE_ALARM]);
});

test('a due alarm counts against the limit of 8 on iOS', () => {
  expect(computePlanAt('07:01').weekdayAlarms).toHaveLength(7);
});
