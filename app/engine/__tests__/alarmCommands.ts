import fc from 'fast-check';

import { getAlarmSubject } from 'app/domain/alarm';
import { NAP_MINUTES } from 'app/domain/night';
import { computeWarblerDueAt } from 'app/domain/nightTimeline';
import { MINUTE_MS, SECOND_MS } from 'app/domain/units';
import { flushPromises } from 'dev/testing/TestDevice';

const wakeTimes = fc.constantFrom('00:05', '02:30', '06:59', '07:00', '07:10', '08:00', '23:30');
const settingsChanges = fc.oneof(
  fc.record({ wakeTime: wakeTimes }),
  fc.record({ style: fc.constantFrom('gentle', 'quicker') }),
  fc.record({ backupDays: fc.subarray([0, 1, 2, 3, 4, 5, 6]) }),
);

/** Each action returns the alarm subjects that must not ring once it has finished. */
const USER_ACTIONS = {
  startNight: ({ nightStore }, _, napMinutes) => nightStore.getState().startNight(napMinutes),
  snoozeAlarm: ({ nightStore }) => nightStore.getState().snoozeAlarm(),
  changeWakeTime: ({ nightStore }, _, wakeTime) => nightStore.getState().changeWakeTime(wakeTime),
  changeSettings: ({ settingsStore }, _, changes) => settingsStore.getState().updateValues(changes),
  cancelNight: ({ nightStore }) => {
    const { openNight, cancelNight } = nightStore.getState();
    cancelNight();
    return openNight && [openNight.id];
  },
  completeNight: ({ nightStore, services }, simulation) => {
    const { openNight, completeNight } = nightStore.getState();
    completeNight();
    const isTodayDismissed = !openNight?.isNap && services.clock.getNow().getHours() >= 3;
    return openNight && (isTodayDismissed ? [openNight.id, simulation.getToday()] : [openNight.id]);
  },
  skipNextAlarm: ({ alarmStore }, { device }) => {
    const alarm = device.alarmScheduler
      .listAlarms('pending')
      .find(({ kind }) => kind === 'weekday');
    if (alarm) alarmStore.getState().dismissWeekdayAlarm(getAlarmSubject(alarm));
    return alarm && [getAlarmSubject(alarm)];
  },
  undoSkip: ({ alarmStore }, simulation) => {
    const date = alarmStore.getState().dismissals.at(-1)?.date;
    simulation.silencedSubjects.delete(date);
    if (date) alarmStore.getState().restoreWeekdayAlarm(date);
  },
  stopFiredAlarm: ({ alarmStore }) => void alarmStore.getState().acknowledgeFiredAlarm(),
};

const DEVICE_EVENTS = {
  killApp: ({ device }) => device.killProcess(),
  relaunchApp: (simulation, crashCallCount) => simulation.launchApp(crashCallCount),
  armCrash: ({ device }, callCount) =>
    device.process && (device.process.remainingCallCount = callCount),
  lockScreen: ({ device }) => device.lockScreen(),
  setMediaVolume: ({ device }, mediaVolume) => (device.deviceStatus.mediaVolume = mediaVolume),
  refuseScheduling: ({ device }, isRefused) =>
    (device.alarmScheduler.isSchedulingRefused = isRefused),
  startInterruption: ({ device }) => device.audioOutput.startInterruption(),
  endInterruption: ({ device }, isPlaybackResumed) =>
    device.audioOutput.endInterruption({ isPlaybackResumed }),
  advanceSeconds: ({ device }, seconds) =>
    device.advanceClockTo(new Date(device.clock.nowMs + seconds * SECOND_MS)),
  jumpMinutes: ({ device }, minutes) =>
    device.jumpClockTo(new Date(device.clock.nowMs + minutes * MINUTE_MS)),
  passNextEvent: async ({ device, shownNight }, seconds) => {
    const nightEvents = shownNight ? [shownNight.wakeAt, computeWarblerDueAt(shownNight)] : [];
    const eventTimesMs = [...nightEvents, ...device.alarmScheduler.getPendingTimes()].map(Number);
    const nextEventMs = Math.min(...eventTimesMs.filter((timeMs) => timeMs > device.clock.nowMs));
    if (nextEventMs === Infinity) return;
    await device.jumpClockTo(new Date(nextEventMs));
    await device.advanceClockTo(new Date(nextEventMs + seconds * SECOND_MS));
  },
};

function createWeightedCommand(weight, name, argument = fc.constant(null)) {
  return { weight, arbitrary: fc.tuple(fc.constant(name), argument) };
}

export const commandArbitrary = fc.oneof(
  createWeightedCommand(6, 'startNight'),
  createWeightedCommand(2, 'startNight', fc.constantFrom(...NAP_MINUTES)),
  createWeightedCommand(3, 'snoozeAlarm'),
  createWeightedCommand(3, 'changeWakeTime', wakeTimes),
  createWeightedCommand(3, 'changeSettings', settingsChanges),
  createWeightedCommand(1, 'cancelNight'),
  createWeightedCommand(2, 'completeNight'),
  createWeightedCommand(2, 'skipNextAlarm'),
  createWeightedCommand(1, 'undoSkip'),
  createWeightedCommand(1, 'stopFiredAlarm'),
  createWeightedCommand(1, 'killApp'),
  createWeightedCommand(5, 'relaunchApp', fc.constant(Infinity)),
  createWeightedCommand(1, 'relaunchApp', fc.nat(40)),
  createWeightedCommand(3, 'armCrash', fc.nat(16)),
  createWeightedCommand(2, 'lockScreen'),
  createWeightedCommand(3, 'setMediaVolume', fc.constantFrom(0.8, 0.8, 0.1, 0, null)),
  createWeightedCommand(2, 'refuseScheduling', fc.constantFrom(false, false, true)),
  createWeightedCommand(1, 'startInterruption'),
  createWeightedCommand(2, 'endInterruption', fc.boolean()),
  createWeightedCommand(2, 'advanceSeconds', fc.integer({ min: 1, max: 70 })),
  createWeightedCommand(1, 'jumpMinutes', fc.integer({ min: 1, max: 800 })),
  createWeightedCommand(9, 'passNextEvent', fc.constantFrom(0, 5, 20, 20)),
);

export async function runCommand(simulation, [name, argument]) {
  if (name in USER_ACTIONS) {
    await simulation.runUserAction((runtime) => USER_ACTIONS[name](runtime, simulation, argument));
  } else {
    await DEVICE_EVENTS[name](simulation, argument);
  }
  await flushPromises();
}
