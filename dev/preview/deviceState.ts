import type { FakeDevice } from 'dev/fakes/FakeDevice';

const STORAGE_KEY = 'asatori-preview-device';

/** The fields of the fakes that survive a reload, as the OS's state survives a relaunch. */
const PERSISTED_FIELDS = {
  alarmScheduler: ['permission', 'permissionResponse', 'records'],
  deviceStatus: ['mediaVolume', 'isSilentMode', 'battery'],
  localization: ['languageTags', 'is24HourClock'],
  locationProvider: ['permission', 'permissionResponse'],
  microphone: ['permission', 'permissionResponse'],
  system: ['platform'],
} satisfies { [Service in keyof FakeDevice]?: (keyof FakeDevice[Service])[] };

type ServiceName = keyof typeof PERSISTED_FIELDS;
const SERVICE_NAMES = Object.keys(PERSISTED_FIELDS) as ServiceName[];

interface DeviceState {
  clockOffsetMs: number;
  clips: ReturnType<FakeDevice['clipStorage']['exportState']>;
  /** In the order of SERVICE_NAMES. */
  serviceFields: object[];
}

function pickFields(service: object, fieldNames: string[]): object {
  return Object.fromEntries(Object.entries(service).filter(([name]) => fieldNames.includes(name)));
}

export function saveDeviceState(device: FakeDevice): void {
  const state: DeviceState = {
    clockOffsetMs: device.clock.nowMs - Date.now(),
    clips: device.clipStorage.exportState(),
    serviceFields: SERVICE_NAMES.map((name) => pickFields(device[name], PERSISTED_FIELDS[name])),
  };
  localStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}

export function restoreDeviceState(device: FakeDevice): void {
  const json = localStorage.getItem(STORAGE_KEY);
  if (json === null) return;
  const state = JSON.parse(json, (key, value: string) =>
    key === 'fireAt' ? new Date(value) : value,
  ) as DeviceState;
  device.clock.nowMs = Date.now() + state.clockOffsetMs;
  device.clipStorage.importState(state.clips);
  SERVICE_NAMES.forEach((name, index) => Object.assign(device[name], state.serviceFields[index]));
}
