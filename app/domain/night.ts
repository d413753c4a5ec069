import type { PolarState } from 'app/astronomy/sunTimes';

import type { WakeStyle } from './ramp';
import type { SleepSoundId, WakeSoundId } from './sound';

export const NAP_MINUTES = [5, 15, 30, 45] as const;
export type NapMinutes = (typeof NAP_MINUTES)[number];

export const OPEN_NIGHT_STATES = ['sleeping', 'ringing'] as const;
export type NightState = (typeof OPEN_NIGHT_STATES)[number] | 'done' | 'abandoned';

/** 'pending' lasts until the OS answers. 'cancelled' follows a confirmed warbler or the night's end. */
export type BackupState = 'pending' | 'scheduled' | 'failed' | 'cancelled';

/** The state of night sound capture: 'off', 'recording', or the reason that it stopped. */
export type CaptureState =
  'off' | 'recording' | 'finished' | 'capReached' | 'denied' | 'lowStorage' | 'failed';

/** One night or nap, from "Good night" to "I'm up". */
export interface Night {
  id: string;
  state: NightState;
  isNap: boolean;
  napMinutes: NapMinutes | null;

  goodNightAt: Date;
  /** The planned ramp start. */
  wakeAt: Date;
  style: WakeStyle;
  sleepSound: SleepSoundId;
  wakeSound: WakeSoundId;
  /** When the sleep sound starts to fade out. null plays it until the ramp. */
  sleepSoundEndAt: Date | null;
  /** The end of the silence of the latest snooze. */
  snoozeEndAt: Date | null;

  /** The actual ramp start. null if the user got up earlier or the app was not running. */
  ringStartAt: Date | null;
  /** When the warbler first played. */
  warblerAt: Date | null;
  /** Set only when state is 'done'. */
  upAt: Date | null;

  backupAt: Date;
  backupState: BackupState;
  backupFired: boolean;
  /** null before the ramp, and when the media volume could not be read. */
  rampStartMediaVolume: number | null;

  /** The sunset before sunriseAt. */
  sunsetAt: Date | null;
  /** The sunrise of the wake date. */
  sunriseAt: Date | null;
  polarState: PolarState | null;
  /** Minutes east of UTC at goodNightAt. History is shown in the stored offsets. */
  startUtcOffsetMinutes: number;
  /** Minutes east of UTC at upAt, or at wakeAt while upAt is null. */
  endUtcOffsetMinutes: number;

  captureState: CaptureState;
  /** The number of seconds for which the accelerometer delivered samples. */
  motionSampledSec: number;
}
