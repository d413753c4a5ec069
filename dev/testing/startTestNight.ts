import type { AppRuntime } from 'app/stores/appRuntime';

import {
  createTestDevice,
  flushPromises,
  type TestDevice,
  type TestDeviceOptions,
} from './TestDevice';

/** Launches the app without a UI. The wake sound is the dawn chorus unless options name another. */
export async function launchTestRuntime(
  options: TestDeviceOptions = {},
): Promise<{ device: TestDevice; runtime: AppRuntime }> {
  const device = await createTestDevice({
    ...options,
    settings: { wakeSound: 'dawnChorus', ...options.settings },
  });
  return { device, runtime: await device.launchRuntime() };
}

/** Launches the app without a UI, and starts a night that by default wakes at 07:00 on 2027-02-09. */
export async function startTestNight(
  options: TestDeviceOptions = {},
): ReturnType<typeof launchTestRuntime> {
  const { device, runtime } = await launchTestRuntime(options);
  runtime.nightStore.getState().startNight(null);
  await flushPromises();
  return { device, runtime };
}
