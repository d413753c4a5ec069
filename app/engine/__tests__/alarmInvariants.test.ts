import fc from 'fast-check';

import { MINUTE_MS } from 'app/domain/units';
import { allowErrorLog } from 'dev/testing/consoleLog';

import { commandArbitrary, runCommand } from './alarmCommands';
import { AlarmSimulation } from './alarmSimulation';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 100);
const SEED = Number(process.env.SEED ?? 72);
const TIMEOUT_MS = Math.max(120_000, SEQUENCE_COUNT * 500);
const BACKUP_DELAY_MINUTES = { gentle: 21, quicker: 16 };

/** Calls checkInvariant after every command of SEQUENCE_COUNT random sequences. */
async function assertInvariant(platforms, checkInvariant) {
  allowErrorLog();
  const deviceOptions = fc.record({
    platform: fc.constantFrom(...platforms),
    timeZone: fc.constant('Europe/Berlin'),
    now: fc.constantFrom(
      '2027-02-08T23:00',
      '2027-02-09T04:00',
      '2027-03-27T23:00',
      '2027-10-30T23:00',
    ),
    settings: fc.constantFrom({}, { backupDays: [0, 1, 2, 3, 4, 5, 6] }),
  });
  const commandLists = fc.array(commandArbitrary, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(deviceOptions, commandLists, async (options, commands) => {
    const simulation = await AlarmSimulation.startSimulation(options);
    for (const command of commands) {
      await runCommand(simulation, command);
      checkInvariant(simulation);
    }
    await simulation.device.sqlStorage.deleteDatabase();
  });
  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
}

function classifyProtection(simulation) {
  const { shownNight: night, device } = simulation;
  if (!night) return 'noOpenNight';
  const expectedBackupMs = Math.max(
    night.wakeAt.getTime() + BACKUP_DELAY_MINUTES[night.style] * MINUTE_MS,
    (night.snoozeEndAt?.getTime() ?? 0) + 3 * MINUTE_MS,
  );
  const alarms = [
    ...device.alarmScheduler.listAlarms('pending'),
    ...device.alarmScheduler.firedAlarms,
  ];
  if (
    alarms.some(({ id, fireAt }) => id.includes(night.id) && fireAt.getTime() === expectedBackupMs)
  )
    return 'backup';
  const hasHeardWarbler = simulation.lastAudibleWarblerAt > (night.snoozeEndAt ?? night.wakeAt);
  if (hasHeardWarbler && simulation.nightIdsWithAudibleRampStart.has(night.id)) return 'warbler';
  return night.backupState === 'failed' && simulation.hasRefusedScheduling
    ? 'warning'
    : 'unprotected';
}

test(
  'an open night has a confirmed warbler, a backup or a warning',
  () =>
    assertInvariant(['ios', 'android'], (simulation) => {
      expect(classifyProtection(simulation)).not.toBe('unprotected');
    }),
  TIMEOUT_MS,
);

test(
  'no alarm of an ended night or a dismissed date remains',
  () =>
    assertInvariant(['ios', 'android'], (simulation) => {
      const subjects = simulation.listAlarmSubjects();
      expect(subjects.filter((subject) => simulation.silencedSubjects.has(subject))).toEqual([]);
    }),
  TIMEOUT_MS,
);

test(
  'iOS never holds more than 64 requests',
  () =>
    assertInvariant(['ios'], (simulation) => {
      expect(simulation.peakRequestCount).toBeLessThanOrEqual(64);
    }),
  TIMEOUT_MS,
);
