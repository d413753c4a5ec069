import { addMinutes } from 'date-fns/addMinutes';

import { getCoordinates } from './coordinates';
import { getUtcOffsetMinutes } from './localDate';
import type { NapMinutes, Night } from './night';
import { computeBackupAt, computeWarblerDueAt, hasBackupFired } from './nightTimeline';
import type { Settings } from './settings';
import { NAP_SOUND_ID, selectWakeSound } from './sound';
import { getNightSunTimes } from './sunSchedule';
import { computeNextWakeAt } from './wakeTime';

const SNOOZE_MINUTES = 5;

/** Returns the ramp start of a night, or of a nap when napMinutes is set, that starts at now. */
export function computeWakeAt(settings: Settings, napMinutes: NapMinutes | null, now: Date): Date {
  return napMinutes === null
    ? computeNextWakeAt(settings.wakeTime, now)
    : addMinutes(now, napMinutes);
}

export function createNight(
  id: string,
  settings: Settings,
  napMinutes: NapMinutes | null,
  now: Date,
): Night {
  const isNap = napMinutes !== null;
  const wakeAt = computeWakeAt(settings, napMinutes, now);
  const sleepTimerMinutes = isNap ? null : settings.sleepTimerMinutes;
  return {
    id,
    state: 'sleeping',
    isNap,
    napMinutes,
    goodNightAt: now,
    wakeAt,
    style: settings.style,
    sleepSound: isNap ? NAP_SOUND_ID : settings.sleepSound,
    wakeSound: selectWakeSound(settings.wakeSound, wakeAt),
    sleepSoundEndAt: sleepTimerMinutes === null ? null : addMinutes(now, sleepTimerMinutes),
    snoozeEndAt: null,
    ringStartAt: null,
    warblerAt: null,
    upAt: null,
    backupAt: computeBackupAt({ wakeAt, style: settings.style }),
    backupState: 'pending',
    backupFired: false,
    rampStartMediaVolume: null,
    ...getNightSunTimes(wakeAt, getCoordinates(settings)),
    startUtcOffsetMinutes: getUtcOffsetMinutes(now),
    endUtcOffsetMinutes: getUtcOffsetMinutes(wakeAt),
    captureState: 'off',
    motionSampledSec: 0,
  };
}

/** Applies the transitions that depend only on time. Returns night itself when there are none. */
export function advanceNight(night: Night, now: Date): Night {
  if (night.state === 'sleeping' && now >= night.wakeAt) {
    return { ...night, state: 'ringing', ringStartAt: now };
  }
  if (!night.backupFired && hasBackupFired(night, now)) return { ...night, backupFired: true };
  return night;
}

export function rescheduleNight(night: Night, settings: Settings, wakeAt: Date): Night {
  return {
    ...night,
    wakeAt,
    backupAt: computeBackupAt({ wakeAt, style: night.style }),
    backupState: 'pending',
    ...getNightSunTimes(wakeAt, getCoordinates(settings)),
    endUtcOffsetMinutes: getUtcOffsetMinutes(wakeAt),
  };
}

export function snoozeNight(night: Night, now: Date): Night {
  const snoozeEndAt = addMinutes(now, SNOOZE_MINUTES);
  return {
    ...night,
    snoozeEndAt,
    backupAt: computeBackupAt({ ...night, snoozeEndAt }),
    backupState: 'pending',
    backupFired: hasBackupFired(night, now),
  };
}

/** Returns whether an audible warbler play that finished at now makes the backup unnecessary. */
export function isBackupCancellable(night: Night, now: Date): boolean {
  const hasAudibleRampStart = (night.rampStartMediaVolume ?? 0) > 0;
  return hasAudibleRampStart && now >= computeWarblerDueAt(night) && now < night.backupAt;
}

/** Ends the night as 'done' at upAt, or as 'abandoned' when upAt is null. */
export function closeNight(night: Night, upAt: Date | null, now: Date): Night {
  return {
    ...night,
    state: upAt ? 'done' : 'abandoned',
    upAt,
    backupState: 'cancelled',
    backupFired: hasBackupFired(night, now),
    endUtcOffsetMinutes: upAt ? getUtcOffsetMinutes(upAt) : night.endUtcOffsetMinutes,
    // A recorder reports its end, so 'recording' remains only after the app was killed.
    captureState: night.captureState === 'recording' ? 'failed' : night.captureState,
  };
}
