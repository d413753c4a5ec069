import { getAlarmSubject } from 'app/domain/alarm';
import { getLocalDate } from 'app/domain/localDate';
import { getLaunchStore } from 'app/stores/launchStore';
import { createTestDevice, flushPromises } from 'dev/testing/TestDevice';

/** Runs the real engine on a simulated phone, and records what its user has seen and heard. */
export class AlarmSimulation {
  runtime = null;
  /** The open night, as last shown with its backup either set or reported as failed. */
  shownNight = null;
  /** The ids of ended nights and the dismissed dates, once the app has had time to act on them. */
  silencedSubjects = new Set();
  nightIdsWithAudibleRampStart = new Set();
  lastAudibleWarblerAt = new Date(0);
  hasRefusedScheduling = false;
  peakRequestCount = 0;
  /** The number of times that time has passed with the media volume at 0 or unreadable. */
  mutedStepCount = 0;

  static async startSimulation(options) {
    const simulation = new AlarmSimulation(await createTestDevice(options));
    await simulation.launchApp();
    return simulation;
  }

  constructor(device) {
    this.device = device;
    this.observeWarbler();
    this.observeScheduler();
  }

  get isRunning() {
    return this.device.process !== null && this.runtime !== null;
  }

  async launchApp(crashCallCount = Infinity) {
    const launchStore = getLaunchStore(this.device.startProcess());
    this.device.process.remainingCallCount = crashCallCount;
    await flushPromises();
    this.runtime = launchStore.getState().runtime;
    if (!this.runtime) return;
    this.observeNight(this.runtime.nightStore.getState().openNight);
    this.runtime.nightStore.subscribe(({ openNight }) => this.observeNight(openNight));
  }

  /** Brings the app to the foreground and runs a user action, unless the app is not running. */
  async runUserAction(action) {
    if (!this.isRunning) return;
    if (!this.device.lifecycle.isForeground()) this.device.lifecycle.setForeground(true);
    const silencedSubjects = action(this.runtime) ?? [];
    await flushPromises();
    if (this.isRunning) silencedSubjects.forEach((subject) => this.silencedSubjects.add(subject));
  }

  getToday() {
    return getLocalDate(this.device.clock.getNow());
  }

  listAlarmSubjects() {
    return this.device.alarmScheduler.records.map(({ alarm }) => getAlarmSubject(alarm));
  }

  observeNight(night) {
    if (night?.backupState !== 'pending') this.shownNight = night;
    const isRampStart = night?.ringStartAt?.getTime() === this.device.clock.nowMs;
    if (isRampStart && this.device.deviceStatus.mediaVolume > 0)
      this.nightIdsWithAudibleRampStart.add(night.id);
  }

  observeWarbler() {
    const { audioOutput, clock, deviceStatus } = this.device;
    clock.subscribeToAdvances(() => {
      if (!deviceStatus.mediaVolume) this.mutedStepCount += 1;
    });
    const createPlayer = audioOutput.createPlayer.bind(audioOutput);
    audioOutput.createPlayer = (options) => {
      const initialMutedStepCount = this.mutedStepCount;
      const onStatus = (status) => {
        const isAudible =
          this.mutedStepCount === initialMutedStepCount && deviceStatus.mediaVolume > 0;
        if (status.hasJustFinished && isAudible) this.lastAudibleWarblerAt = clock.getNow();
        options.onStatus(status);
      };
      return createPlayer({ ...options, onStatus });
    };
  }

  observeScheduler() {
    const { alarmScheduler } = this.device;
    const scheduleAlarm = alarmScheduler.scheduleAlarm.bind(alarmScheduler);
    alarmScheduler.scheduleAlarm = async (alarm, text) => {
      this.hasRefusedScheduling ||= alarmScheduler.isSchedulingRefused;
      await scheduleAlarm(alarm, text);
      // An iOS alarm is six requests, and a ringing one may still hold most of them.
      const requestCounts = alarmScheduler.records.map((record) =>
        record.alarm.kind === 'test' ? 1 : 6,
      );
      this.peakRequestCount = Math.max(
        this.peakRequestCount,
        requestCounts.reduce((sum, count) => sum + count),
      );
    };
  }
}
