import type { AlarmScheduler } from 'app/services/alarmScheduler';
import type { Services } from 'app/services/services';
import type { SqlStorage } from 'app/services/sqlStorage';

/** One run of the app. After its exit it receives no event, and its SQL and alarm calls hang. */
export class TestProcess {
  readonly services: Services;
  /** The process crashes when this many further SQL or alarm calls have been made. */
  remainingCallCount = Infinity;
  private isRunning = true;

  constructor(
    services: Services,
    private readonly onExit: () => void,
  ) {
    const { clock, lifecycle } = services;
    this.services = {
      ...services,
      clock: {
        getNow: clock.getNow,
        subscribeToSeconds: (listener) => clock.subscribeToSeconds(this.guardListener(listener)),
      },
      lifecycle: {
        isForeground: lifecycle.isForeground,
        subscribe: (listener) => lifecycle.subscribe(this.guardListener(listener)),
      },
      alarmScheduler: this.guardScheduler(services.alarmScheduler),
      sqlStorage: this.guardStorage(services.sqlStorage),
    };
  }

  exit(): void {
    this.isRunning = false;
    this.onExit();
  }

  private guardListener<Values extends unknown[]>(
    listener: (...values: Values) => void,
  ): (...values: Values) => void {
    return (...values) => {
      if (this.isRunning) listener(...values);
    };
  }

  private runCall<Result>(call: () => Promise<Result>): Promise<Result> {
    if (this.isRunning && this.remainingCallCount === 0) this.exit();
    this.remainingCallCount -= 1;
    return this.isRunning ? call() : new Promise(() => {});
  }

  private guardScheduler(scheduler: AlarmScheduler): AlarmScheduler {
    return {
      configureChannel: (name) => this.runCall(() => scheduler.configureChannel(name)),
      getPermission: () => this.runCall(() => scheduler.getPermission()),
      requestPermission: () => this.runCall(() => scheduler.requestPermission()),
      scheduleAlarm: (alarm, text) => this.runCall(() => scheduler.scheduleAlarm(alarm, text)),
      cancelAlarm: (alarmId) => this.runCall(() => scheduler.cancelAlarm(alarmId)),
      getScheduledAlarms: () => this.runCall(() => scheduler.getScheduledAlarms()),
      getFiredAlarmsSince: (since) => this.runCall(() => scheduler.getFiredAlarmsSince(since)),
      subscribe: (listener) => scheduler.subscribe(listener),
    };
  }

  private guardStorage(storage: SqlStorage): SqlStorage {
    return {
      deleteDatabase: () => this.runCall(() => storage.deleteDatabase()),
      openConnection: async () => {
        const connection = await this.runCall(() => storage.openConnection());
        return {
          executeStatement: (sql, values) =>
            this.runCall(() => connection.executeStatement(sql, values)),
          executeScript: (sql) => this.runCall(() => connection.executeScript(sql)),
          close: () => this.runCall(connection.close),
        };
      },
    };
  }
}
