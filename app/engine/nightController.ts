import type { NapMinutes, Night } from 'app/domain/night';
import {
  computeWarblerDueAt,
  hasBackupFired,
  isAlarmMissed,
  isNightExpired,
} from 'app/domain/nightTimeline';
import { closeNight, createNight, rescheduleNight, snoozeNight } from 'app/domain/nightTransitions';
import { MINUTE_MS } from 'app/domain/units';
import { computeNextWakeAt } from 'app/domain/wakeTime';
import { createEmitter } from 'app/emitter';
import { createLogger } from 'app/logger';

import type { EngineContext } from './engineContext';
import { createNightSession, type AudioState, type NightSession } from './nightSession';
import { deleteNightWithoutClips, storeBookmark, storeNight } from './nightStorage';

const logger = createLogger('nightController');

const MIN_LOGGED_DURATION_MS = 10 * MINUTE_MS;
/** The time without player events after which the next timer tick counts as a relaunch. */
const SUSPENSION_THRESHOLD_MS = MINUTE_MS;
const BACKUP_RESULT_TIMEOUT_SEC = 5;
const RETRY_INTERVAL_SEC = 60;

export interface NightSnapshot extends AudioState {
  openNight: Night | null;
  /** True when the app returned too late to play the open night's alarm. */
  isMissed: boolean;
  /** The backupAt of the open night's row, or null before its first successful write. */
  storedBackupAt: Date | null;
}

const IDLE_SNAPSHOT: NightSnapshot = {
  openNight: null,
  isMissed: false,
  storedBackupAt: null,
  isSleepSoundMuted: false,
  hasAudioFailure: false,
};

/** Owns the open night. Its in-memory copy takes effect at once; no method waits for storage. */
export class NightController {
  private readonly emitter = createEmitter<NightSnapshot>();
  readonly subscribe = this.emitter.subscribe;
  private readonly tickEmitter = createEmitter<void>();
  /** Reports each second of a running night, also while JS timers are suspended. */
  readonly subscribeToTicks = this.tickEmitter.subscribe;
  private snapshot = IDLE_SNAPSHOT;
  private session: NightSession | null = null;
  /** Seconds since the backup was last requested. */
  private sinceBackupRequestSec = 0;

  constructor(
    private readonly context: EngineContext,
    /** Called when the OS alarms must be reconciled with the open night. */
    private readonly onBackupChange: () => void,
  ) {}

  getSnapshot(): NightSnapshot {
    return this.snapshot;
  }

  /** Continues a night that an earlier process left open. */
  resumeNight(night: Night): void {
    this.updateSnapshot({ openNight: night, storedBackupAt: night.backupAt });
    if (isNightExpired(night, this.getNow())) this.endNight(null);
    else if (isAlarmMissed(night, this.getNow())) this.markMissed();
    else this.startSession();
  }

  /** Starts a night, or a nap when napMinutes is set. Does nothing while one is open. */
  startNight(napMinutes: NapMinutes | null): void {
    if (this.snapshot.openNight) return;
    const { services, getSettings } = this.context;
    this.replanNight(
      createNight(services.system.createUuid(), getSettings(), napMinutes, this.getNow()),
    );
    this.startSession();
  }

  changeWakeTime(wakeTime: string): void {
    const { openNight, isMissed } = this.snapshot;
    if (openNight?.state !== 'sleeping' || isMissed) return;
    const wakeAt = computeNextWakeAt(wakeTime, this.getNow());
    this.replanNight(rescheduleNight(openNight, this.context.getSettings(), wakeAt));
  }

  snoozeAlarm(): void {
    const { openNight, isMissed } = this.snapshot;
    if (openNight?.state !== 'ringing' || isMissed) return;
    this.replanNight(snoozeNight(openNight, this.getNow()));
  }

  /** Closes the open night as 'done' at upAt, or as 'abandoned' when upAt is null. */
  endNight(upAt: Date | null): Night {
    this.stopSession();
    const closedNight = closeNight(this.requireNight(), upAt, this.getNow());
    this.saveNight(closedNight);
    this.updateSnapshot(IDLE_SNAPSHOT);
    this.onBackupChange();
    return closedNight;
  }

  cancelNight(): void {
    if (!this.snapshot.openNight) return;
    const night = this.endNight(null);
    if (this.getNow().getTime() - night.goodNightAt.getTime() >= MIN_LOGGED_DURATION_MS) return;
    logger.logRejection(
      `Deleting night ${night.id} failed`,
      deleteNightWithoutClips(this.context, night.id),
    );
  }

  updateNight(changes: Partial<Night>): void {
    const previousNight = this.requireNight();
    const night = { ...previousNight, ...changes };
    this.updateSnapshot({ openNight: night });
    // The row follows its backup, so that a crash can leave an extra alarm but never a missing one.
    if (night.backupState !== 'pending') this.saveNight(night);
    if (night.backupState === 'cancelled' && previousNight.backupState !== 'cancelled') {
      this.onBackupChange();
    }
  }

  applySettings(): void {
    this.session?.applyChanges();
  }

  unmuteSleepSound(): void {
    this.session?.setSleepSoundMuted(false);
  }

  handleForeground(): void {
    const night = this.snapshot.openNight;
    if (night && isNightExpired(night, this.getNow())) this.endNight(null);
    else this.session?.applyChanges();
  }

  private handleSecond(now: Date, sincePlayerEventMs: number): void {
    this.tickEmitter.emit();
    const night = this.requireNight();
    const isAfterSuspension = sincePlayerEventMs > SUSPENSION_THRESHOLD_MS;
    if (isNightExpired(night, now)) this.endNight(null);
    else if (isAfterSuspension && isAlarmMissed(night, now)) this.markMissed();
    else this.maintainBackup(night, now);
  }

  private maintainBackup(night: Night, now: Date): void {
    const { backupState } = night;
    this.sinceBackupRequestSec += 1;
    if (backupState === 'pending' && this.sinceBackupRequestSec > BACKUP_RESULT_TIMEOUT_SEC) {
      this.updateNight({ backupState: 'failed' });
    } else if (backupState === 'cancelled' && now < computeWarblerDueAt(night)) {
      // The clock was set back, so the warbler that cancelled the backup came too early.
      this.replanNight({ ...night, backupState: 'pending' });
    } else if (this.sinceBackupRequestSec % RETRY_INTERVAL_SEC === 0) {
      this.context.writer.retryFailedWrites();
      if (backupState === 'failed') this.onBackupChange();
    }
  }

  private replanNight(night: Night): void {
    this.sinceBackupRequestSec = 0;
    this.updateSnapshot({ openNight: night });
    this.onBackupChange();
    this.session?.applyChanges();
  }

  private markMissed(): void {
    this.stopSession();
    this.updateSnapshot({ isMissed: true });
    this.updateNight({ backupFired: hasBackupFired(this.requireNight(), this.getNow()) });
  }

  private startSession(): void {
    this.session = createNightSession(this.context, {
      getNight: () => this.requireNight(),
      updateNight: (changes) => this.updateNight(changes),
      onAudioStateChange: (audioState) => this.updateSnapshot(audioState),
      onSecond: (now, sincePlayerEventMs) => this.handleSecond(now, sincePlayerEventMs),
    });
    this.session.applyChanges();
  }

  private stopSession(): void {
    this.session?.stopSession();
    this.session = null;
  }

  private saveNight(night: Night): void {
    storeNight(this.context, night, () => this.handleNightStored(night));
    if (!night.isNap && this.snapshot.storedBackupAt === null) storeBookmark(this.context, night);
  }

  private handleNightStored(night: Night): void {
    const { openNight, storedBackupAt } = this.snapshot;
    const hasNewBackup = night.backupAt.getTime() !== storedBackupAt?.getTime();
    if (!hasNewBackup || night.id !== openNight?.id) return;
    this.updateSnapshot({ storedBackupAt: night.backupAt });
    this.onBackupChange();
  }

  private updateSnapshot(changes: Partial<NightSnapshot>): void {
    this.snapshot = { ...this.snapshot, ...changes };
    this.emitter.emit(this.snapshot);
  }

  private requireNight(): Night {
    if (!this.snapshot.openNight) throw new Error('openNight is null');
    return this.snapshot.openNight;
  }

  private getNow(): Date {
    return this.context.services.clock.getNow();
  }
}
