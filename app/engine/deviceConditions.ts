import type { DeviceConditions } from 'app/domain/deviceConditions';
import { createLogger } from 'app/logger';
import type { Services } from 'app/services/services';

import { rejectOnTimeout } from './timeout';

const logger = createLogger('deviceConditions');

const READ_TIMEOUT_SEC = 2;

async function readValueOrNull<Value>(
  { clock }: Services,
  name: string,
  reading: Promise<Value>,
): Promise<Value | null> {
  try {
    return await rejectOnTimeout(clock, reading, READ_TIMEOUT_SEC);
  } catch (error) {
    logger.logError(`Reading ${name} failed`, error);
    return null;
  }
}

export function readMediaVolume(services: Services): Promise<number | null> {
  return readValueOrNull(services, 'mediaVolume', services.deviceStatus.getMediaVolume());
}

export async function readDeviceConditions(services: Services): Promise<DeviceConditions> {
  const { alarmScheduler, deviceStatus } = services;
  const [notificationPermission, mediaVolume, isSilentMode, battery] = await Promise.all([
    readValueOrNull(services, 'notificationPermission', alarmScheduler.getPermission()),
    readMediaVolume(services),
    readValueOrNull(services, 'isSilentMode', deviceStatus.getSilentMode()),
    readValueOrNull(services, 'battery', deviceStatus.getBatteryStatus()),
  ]);
  return { notificationPermission, mediaVolume, isSilentMode, battery };
}
