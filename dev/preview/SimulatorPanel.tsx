import type { ReactElement } from 'react';

import { LANGUAGES, resolveLocale } from 'app/domain/language';
import type { PermissionState } from 'app/domain/permission';
import { DAY_MS, HOUR_MS, MINUTE_MS } from 'app/domain/units';
import { SCENARIOS } from 'dev/seeds/scenarios';

import { CheckboxField, FractionField, SelectField } from './panelFields';
import type { PreviewDevice } from './PreviewDevice';

const PERMISSION_STATES: PermissionState[] = ['undetermined', 'granted', 'denied', 'blocked'];
const CLOCK_STEPS_MS = {
  '+1 min': MINUTE_MS,
  '+10 min': 10 * MINUTE_MS,
  '+1 h': HOUR_MS,
  '+1 day': DAY_MS,
};

interface PanelProps {
  device: PreviewDevice;
  /** Loads the phone's page again with these URL parameters. */
  onReload: (parameters: Record<string, string>) => void;
}

function updateFake<Fake extends object>(fake: Fake, changes: Partial<Fake>): void {
  Object.assign(fake, changes);
}

export function SimulatorPanel({ device, onReload }: PanelProps): ReactElement {
  return (
    <>
      <ClockSection device={device} />
      <section>
        <h2>App</h2>
        <div className="buttons">
          <button onClick={() => onReload({ closed: '' })}>Force-quit</button>
          <button onClick={() => onReload({})}>Relaunch</button>
          <button onClick={() => device.lifecycle.setForeground(true)}>Return to foreground</button>
        </div>
        <SelectField
          label="Load scenario"
          value=""
          options={['', ...Object.keys(SCENARIOS)]}
          onChange={(scenario) => onReload({ scenario })}
        />
        <SelectField
          label="Platform"
          value={device.system.platform}
          options={['ios', 'android']}
          onChange={(os) => onReload({ os })}
        />
        <SelectField
          label="Language"
          value={resolveLocale(device.localization.languageTags).language}
          options={LANGUAGES}
          onChange={(language) => onReload({ language })}
        />
        <CheckboxField
          label="24-hour clock"
          value={device.localization.is24HourClock}
          onChange={(is24Hour) => onReload({ clock: is24Hour ? '24' : '12' })}
        />
      </section>
      <DeviceSection device={device} />
      <PermissionSection device={device} />
    </>
  );
}

function ClockSection({ device }: Pick<PanelProps, 'device'>): ReactElement {
  const { clock, alarmScheduler } = device;
  const pendingTimes = alarmScheduler.getPendingTimes();
  return (
    <section>
      <h2>{clock.getNow().toLocaleString('en-GB', { dateStyle: 'full', timeStyle: 'medium' })}</h2>
      <button onClick={() => device.jumpToNextEvent()}>Jump to next event</button>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS_MS).map(([label, stepMs]) => (
          <button key={label} onClick={() => clock.setTime(clock.nowMs + stepMs)}>
            {label}
          </button>
        ))}
      </div>
      <p>
        Scheduled alarms: {pendingTimes.length}
        {pendingTimes[0] && `, next ${pendingTimes[0].toLocaleString('en-GB')}`}
      </p>
    </section>
  );
}

function DeviceSection({ device }: Pick<PanelProps, 'device'>): ReactElement {
  const { deviceStatus, microphone, accelerometer } = device;
  const battery = deviceStatus.battery ?? { level: 1, isCharging: false };
  return (
    <section>
      <h2>Device</h2>
      <FractionField
        label="Media volume"
        value={deviceStatus.mediaVolume ?? 0}
        onChange={(mediaVolume) => updateFake(deviceStatus, { mediaVolume })}
      />
      <FractionField
        label="Battery"
        value={battery.level}
        onChange={(level) => updateFake(deviceStatus, { battery: { ...battery, level } })}
      />
      <CheckboxField
        label="Charging"
        value={battery.isCharging}
        onChange={(isCharging) => updateFake(deviceStatus, { battery: { ...battery, isCharging } })}
      />
      <CheckboxField
        label="Silent mode"
        value={deviceStatus.isSilentMode === true}
        onChange={(isSilentMode) => updateFake(deviceStatus, { isSilentMode })}
      />
      <div className="buttons">
        <button disabled={!microphone.isRecording()} onClick={() => microphone.speakSample()}>
          Speak a note
        </button>
        <button onClick={() => accelerometer.tiltPhone(0.2)}>Move the phone</button>
      </div>
    </section>
  );
}

function PermissionSection({ device }: Pick<PanelProps, 'device'>): ReactElement {
  const fakesByLabel = {
    Notifications: device.alarmScheduler,
    Microphone: device.microphone,
    Location: device.locationProvider,
  };
  return (
    <section>
      <h2>Permissions</h2>
      {Object.entries(fakesByLabel).map(([label, fake]) => (
        <SelectField
          key={label}
          label={label}
          value={fake.permission}
          options={PERMISSION_STATES}
          onChange={(permission) => {
            const permissionResponse = permission === 'undetermined' ? 'granted' : permission;
            updateFake(fake, { permission, permissionResponse });
            device.lifecycle.setForeground(true);
          }}
        />
      ))}
    </section>
  );
}
