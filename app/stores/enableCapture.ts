import type { AppRuntime } from './appRuntime';

/** Requests the microphone permission, and sets captureEnabled to whether it was granted. */
export async function enableCapture({ services, settingsStore }: AppRuntime): Promise<void> {
  const permission = await services.microphone.requestPermission();
  settingsStore.getState().updateValues({ captureEnabled: permission === 'granted' });
}
