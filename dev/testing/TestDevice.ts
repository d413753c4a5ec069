import { openDatabase, type Database } from 'app/db/database';
import { nights } from 'app/db/schema';
import { saveSettings } from 'app/db/settings';
import type { DevicePlatform } from 'app/domain/deviceConditions';
import type { Flags } from 'app/domain/flags';
import type { Night } from 'app/domain/night';
import { DEFAULT_SETTINGS, type Settings } from 'app/domain/settings';
import { SECOND_MS } from 'app/domain/units';
import type { Services } from 'app/services/services';
import type { AppRuntime } from 'app/stores/appRuntime';
import { getLaunchStore } from 'app/stores/launchStore';
import { FakeAudioOutput } from 'dev/fakes/FakeAudioOutput';
import { FakeDevice } from 'dev/fakes/FakeDevice';
import { FakeFlagStorage } from 'dev/fakes/FakeFlagStorage';

import { SqlJsStorage } from './SqlJsStorage';
import { TestProcess } from './TestProcess';

export interface TestDeviceOptions {
  platform?: DevicePlatform;
  timeZone?: string;
  /** A local time in timeZone. Defaults to Monday 2027-02-08 at 23:00. */
  now?: string;
  settings?: Partial<Settings>;
  flags?: Partial<Flags>;
  sqlStorage?: SqlJsStorage;
  /** Runs before the first launch, to seed the database or configure the fakes. */
  prepareDevice?: (device: TestDevice) => Promise<unknown> | void;
}

/** Resolves once every pending promise continuation has run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));
}

/** A simulated phone with real SQLite. Its state outlives the app's process. */
export class TestDevice extends FakeDevice {
  readonly audioOutput = new FakeAudioOutput(this.clock);
  readonly flagStorage = new FakeFlagStorage();
  process: TestProcess | null = null;

  constructor(
    platform: DevicePlatform,
    now: Date,
    readonly sqlStorage: SqlJsStorage,
    /** The test's own connection. The running app is not notified of its writes. */
    readonly database: Database,
  ) {
    super(platform, now);
    // In the background, Android suspends JS timers, and iOS suspends an app that plays nothing.
    this.clock.hasRunningTimers = () =>
      this.lifecycle.isForeground() ||
      (platform === 'ios' && this.audioOutput.listActivePlayers().length > 0);
  }

  /** Kills the running process, and returns the services of a new one in the foreground. */
  startProcess(): Services {
    this.killProcess();
    this.lifecycle.setForeground(true);
    this.process = new TestProcess(this, () => this.handleProcessExit());
    return this.process.services;
  }

  killProcess(): void {
    this.process?.exit();
  }

  /** Starts a process without a UI. */
  async launchRuntime(): Promise<AppRuntime> {
    const launchStore = getLaunchStore(this.startProcess());
    await flushPromises();
    const { runtime } = launchStore.getState();
    if (!runtime) throw new Error('The launch did not create a runtime');
    return runtime;
  }

  lockScreen(): void {
    this.lifecycle.setForeground(false);
    if (this.system.platform === 'android') this.accelerometer.unregisterListeners();
  }

  /** Lets time pass, with every status event. Time in which nothing plays passes in one step. */
  async advanceClockTo(time: string | Date): Promise<void> {
    const targetMs = new Date(time).getTime();
    await flushPromises();
    while (this.clock.nowMs < targetMs) {
      const intervalsMs = this.audioOutput.players.map((player) => player.options.statusIntervalMs);
      const stepMs = Math.min(targetMs - this.clock.nowMs, ...intervalsMs);
      this.clock.setTime(this.clock.nowMs + stepMs);
      if (this.clock.nowMs % SECOND_MS < stepMs) await flushPromises();
    }
    await flushPromises();
  }

  /** Moves the clock in one step, without the events between. */
  async jumpClockTo(time: string | Date): Promise<void> {
    await flushPromises();
    this.clock.setTime(new Date(time).getTime());
    await flushPromises();
  }

  /** Returns the stored nights, oldest first. */
  listNights(): Promise<Night[]> {
    return this.database.runQuery((orm) => orm.select().from(nights).orderBy(nights.goodNightAt));
  }

  private handleProcessExit(): void {
    this.process = null;
    this.accelerometer.unregisterListeners();
    this.alarmScheduler.handleProcessExit();
    this.audioOutput.handleProcessExit();
    this.microphone.handleProcessExit();
    this.sqlStorage.rollBackTransaction();
  }
}

/** Returns a phone on which notifications are permitted and the capture question was answered. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { platform = 'android', timeZone, now = '2027-02-08T23:00', settings, flags } = options;
  if (timeZone) setTimeZone(timeZone);
  const { sqlStorage = new SqlJsStorage() } = options;
  const device = new TestDevice(
    platform,
    new Date(now),
    sqlStorage,
    await openDatabase(sqlStorage),
  );
  device.alarmScheduler.permission = 'granted';
  device.flagStorage.flags = { hasAskedCapture: true, ...flags };
  if (settings?.captureEnabled) device.microphone.permission = 'granted';
  if (settings) await saveSettings(device.database, { ...DEFAULT_SETTINGS, ...settings });
  await options.prepareDevice?.(device);
  return device;
}
