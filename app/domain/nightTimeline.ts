import type { Night } from './night';
import { computeRampVolume, MIN_VOLUME, RAMP_PROFILES } from './ramp';
import { clampValue } from './range';
import { HOUR_MS, MINUTE_MS } from './units';

const BACKUP_DELAY_MS = MINUTE_MS;
const WARBLER_INTERVAL_MS = MINUTE_MS;
const SLEEP_SOUND_FADE_MS = 3 * MINUTE_MS;
const SNOOZE_FADE_IN_MS = MINUTE_MS;
const SNOOZE_BACKUP_DELAY_MS = 3 * MINUTE_MS;
const MAX_RESUME_DELAY_MS = HOUR_MS;
const MIN_MORNING_VOLUME = 0.3;
const ABANDONMENT_DELAY_MS = 12 * HOUR_MS;

type RampPlan = Pick<Night, 'wakeAt' | 'style'> & Partial<Pick<Night, 'snoozeEndAt'>>;

/** What must be audible at one instant. A volume of 0 means that the sound does not play. */
export interface PlaybackTarget {
  sleepVolume: number;
  wakeVolume: number;
  /** The 0-based index of the warbler repetition that is due, or null before the first. */
  warblerIndex: number | null;
}

function computeRampEndMs({ wakeAt, style }: RampPlan): number {
  return wakeAt.getTime() + RAMP_PROFILES[style].durationMs;
}

function getSnoozeEndMs({ snoozeEndAt }: RampPlan): number {
  return snoozeEndAt?.getTime() ?? -Infinity;
}

/** Returns the end of the ramp, or the end of a snooze's fade-in if that is later. */
export function computeWarblerDueAt(plan: RampPlan): Date {
  return new Date(Math.max(computeRampEndMs(plan), getSnoozeEndMs(plan) + SNOOZE_FADE_IN_MS));
}

export function computeBackupAt(plan: RampPlan): Date {
  const originalMs = computeRampEndMs(plan) + BACKUP_DELAY_MS;
  return new Date(Math.max(originalMs, getSnoozeEndMs(plan) + SNOOZE_BACKUP_DELAY_MS));
}

export function isSnoozing(night: Night, now: Date): boolean {
  return now.getTime() < getSnoozeEndMs(night);
}

function computeSleepVolume(night: Night, now: Date, nightVolume: number): number {
  if (night.snoozeEndAt) return 0;
  const fadeStartMs = Math.min(
    night.wakeAt.getTime(),
    night.sleepSoundEndAt?.getTime() ?? Infinity,
  );
  return nightVolume * clampValue(1 - (now.getTime() - fadeStartMs) / SLEEP_SOUND_FADE_MS, 0, 1);
}

function computeWakeVolume(night: Night, now: Date): number {
  if (night.state !== 'ringing' || isSnoozing(night, now)) return 0;
  const rampVolume = computeRampVolume(night.style, now.getTime() - night.wakeAt.getTime());
  const fadeIn = clampValue((now.getTime() - getSnoozeEndMs(night)) / SNOOZE_FADE_IN_MS, 0, 1);
  return Math.max(MIN_VOLUME, rampVolume * fadeIn);
}

export function computePlaybackTarget(
  night: Night,
  now: Date,
  nightVolume: number,
): PlaybackTarget {
  const warblerElapsedMs = now.getTime() - computeWarblerDueAt(night).getTime();
  return {
    sleepVolume: computeSleepVolume(night, now, nightVolume),
    wakeVolume: computeWakeVolume(night, now),
    warblerIndex: warblerElapsedMs < 0 ? null : Math.floor(warblerElapsedMs / WARBLER_INTERVAL_MS),
  };
}

/** Returns the volume at which the wake sound continues after "I'm up". */
export function computeMorningVolume({ style, wakeAt, upAt }: Night): number {
  const elapsedMs = (upAt ?? wakeAt).getTime() - wakeAt.getTime();
  return Math.max(MIN_MORNING_VOLUME, computeRampVolume(style, elapsedMs));
}

/** Returns whether the OS reported the backup, or it came due while scheduled. */
export function hasBackupFired(night: Night, now: Date): boolean {
  return night.backupFired || (night.backupState === 'scheduled' && now >= night.backupAt);
}

/** Returns whether a relaunch at now is too late to play the alarm. */
export function isAlarmMissed(night: Night, now: Date): boolean {
  // backupFired can date from before a snooze, so the current backup must also be due.
  const isBackupDue = night.backupState !== 'cancelled' && now >= night.backupAt;
  const warblerElapsedMs = now.getTime() - computeWarblerDueAt(night).getTime();
  return (isBackupDue && hasBackupFired(night, now)) || warblerElapsedMs > MAX_RESUME_DELAY_MS;
}

export function isNightExpired(night: Night, now: Date): boolean {
  return now.getTime() - night.wakeAt.getTime() >= ABANDONMENT_DELAY_MS;
}
