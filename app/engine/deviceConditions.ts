import type { DeviceConditions } from 'app/domain/deviceConditions';
import { createLogger } from 'app/logger';
import type { Services } from 'app/services/services';

const logger = createLogger('deviceConditions');

async function readOrNull<Value>(name: string, read: () => Promise<Value>): Promise<Value | null> {
  try {
    return await read();
  } catch (error) {
    logger.logError(`Reading ${name} failed`, error);
    return null;
  }
}

export function readMediaVolume({ deviceStatus }: Services): Promise<number | null> {
  return readOrNull('mediaVolume', () => deviceStatus.getMediaVolume());
}

export async function readDeviceConditions(services: Services): Promise<DeviceConditions> {
  const { alarmScheduler, deviceStatus } = services;
  const [notificationPermission, mediaVolume, isSilentMode, battery] = await Promise.all([
    readOrNull('notificationPermission', () => alarmScheduler.getPermission()),
    readMediaVolume(services),
    readOrNull('isSilentMode', () => deviceStatus.getSilentMode()),
    readOrNull('battery', () => deviceStatus.getBatteryStatus()),
  ]);
  return { notificationPermission, mediaVolume, isSilentMode, battery };
}
