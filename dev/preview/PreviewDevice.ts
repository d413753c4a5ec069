import { openDatabase } from 'app/db/database';
import { computeWarblerDueAt } from 'app/domain/nightTimeline';
import { SECOND_MS } from 'app/domain/units';
import type { Services } from 'app/services/services';
import { getLaunchStore } from 'app/stores/launchStore';
import type { NightStoreState } from 'app/stores/nightStore';
import { FakeDevice } from 'dev/fakes/FakeDevice';
import { getScenario } from 'dev/seeds/scenarios';
import { seedScenario } from 'dev/seeds/seedScenario';

import { restoreDeviceState, saveDeviceState } from './deviceState';

const CLOCK_INTERVAL_MS = 100;
const RECOGNITION_DELAY_MS = 1500;
const EVENT_LEAD_TIME_MS = 3 * SECOND_MS;

type RealServices = Pick<Services, 'audioOutput' | 'sqlStorage' | 'flagStorage'>;

declare global {
  interface Window {
    /** Set once the device is ready. The simulator panel and Playwright control it. */
    previewDevice?: PreviewDevice;
  }
}

/** The fakes, running in real time beside the real audio and SQLite. A reload is a relaunch. */
export class PreviewDevice extends FakeDevice {
  readonly services: Services;
  isAppRunning = true;

  constructor(realServices: RealServices) {
    super('ios', new Date());
    this.services = { ...(this as FakeDevice), ...realServices };
    this.speech.waitForRecognizer = () =>
      new Promise((resolve) => setTimeout(resolve, RECOGNITION_DELAY_MS));
  }

  /** Applies the URL parameters, then removes them so that a reload does not seed again. */
  async startDevice(): Promise<void> {
    // The dev server reserves the parameter name "platform".
    const { scenario, now, language, os, clock, closed, panel } = Object.fromEntries(
      new URLSearchParams(location.search),
    );
    if (!scenario) restoreDeviceState(this);
    if (language) this.localization.languageTags = [language];
    if (clock) this.localization.is24HourClock = clock === '24';
    if (os) this.system.platform = os === 'android' ? 'android' : 'ios';
    if (scenario) await this.loadScenario(scenario, now);
    this.isAppRunning = closed === undefined;
    history.replaceState(null, '', panel ? `?panel=${panel}` : location.pathname);
    this.startClock();
    window.addEventListener('pagehide', () => saveDeviceState(this));
    window.previewDevice = this;
  }

  /** Moves the clock to just before the next ramp start, snooze end, warbler or backup alarm. */
  jumpToNextEvent(): void {
    const eventTimesMs = [...this.listNightEvents(), ...this.alarmScheduler.getPendingTimes()]
      .map((at) => at.getTime() - EVENT_LEAD_TIME_MS)
      .filter((timeMs) => timeMs > this.clock.nowMs);
    if (eventTimesMs.length > 0) this.clock.setTime(Math.min(...eventTimesMs));
  }

  /** Returns undefined until the app has launched. */
  getNightState(): NightStoreState | undefined {
    if (!this.isAppRunning) return undefined;
    return getLaunchStore(this.services).getState().runtime?.nightStore.getState();
  }

  private listNightEvents(): Date[] {
    const night = this.getNightState()?.openNight;
    return night ? [night.snoozeEndAt ?? night.wakeAt, computeWarblerDueAt(night)] : [];
  }

  private async loadScenario(name: string, nowOverride: string | undefined): Promise<void> {
    const { sqlStorage, flagStorage } = this.services;
    const scenario = getScenario(name);
    this.clock.nowMs = new Date(nowOverride ?? scenario.now ?? Date.now()).getTime();
    await flagStorage.writeFlags({ hasAskedCapture: scenario.settings !== undefined });
    const database = await openDatabase(sqlStorage);
    await database.resetTables();
    await seedScenario(scenario, database, this);
    await database.closeConnection();
    if (scenario.isDatabaseUnreadable) {
      this.services.sqlStorage = {
        openConnection: () => Promise.reject(new Error('file is not a database')),
        deleteDatabase: async () => {
          this.services.sqlStorage = sqlStorage;
        },
      };
    }
  }

  private startClock(): void {
    let previousMs = Date.now();
    setInterval(() => {
      const elapsedMs = Date.now() - previousMs;
      previousMs += elapsedMs;
      this.clock.setTime(this.clock.nowMs + elapsedMs);
    }, CLOCK_INTERVAL_MS);
  }
}
