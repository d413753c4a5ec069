import { Accelerometer as ExpoAccelerometer } from 'expo-sensors';

import type { Acceleration } from 'app/domain/motion';
import { SECOND_MS } from 'app/domain/units';
import type { Accelerometer } from 'app/services/accelerometer';
import type { Unsubscribe } from 'app/services/subscription';

const SAMPLE_INTERVAL_MS = SECOND_MS;

/** The sensor starts with its first listener, so a restart must unsubscribe before it subscribes. */
function subscribe(listener: (sample: Acceleration) => void): Unsubscribe {
  ExpoAccelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS);
  const subscription = ExpoAccelerometer.addListener(({ x, y, z }) => listener({ x, y, z }));
  return () => subscription.remove();
}

export function createAccelerometer(): Accelerometer {
  return { subscribe };
}
