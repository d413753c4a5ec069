import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { enableCapture } from './enableCapture';
import { useRuntime, useSettings, useUpdateFlags, useUpdateSettings } from './hooks';
import { useTaskRunner } from './useTaskRunner';

export interface CaptureControl {
  isEnabled: boolean;
  /** True after a refusal, and when the setting is on without permission. */
  isPermissionMissing: boolean;
  isPermissionBlocked: boolean;
  /** Requests permission first. After a permanent refusal it opens the system settings instead. */
  enableCapture: () => void;
  disableCapture: () => void;
}

export function useCaptureControl(): CaptureControl {
  const runtime = useRuntime();
  const { lifecycle, microphone, system } = runtime.services;
  const isEnabled = useSettings((settings) => settings.captureEnabled);
  const updateSettings = useUpdateSettings();
  const updateFlags = useUpdateFlags();
  const runTask = useTaskRunner();
  const { data: permission, refetch } = useQuery({
    queryKey: ['microphonePermission'],
    queryFn: () => microphone.getPermission(),
  });

  // The permission changes on other screens and in the system settings.
  useFocusEffect(
    useCallback(() => {
      void refetch();
      return lifecycle.subscribe(() => void refetch());
    }, [lifecycle, refetch]),
  );

  async function requestCapture(): Promise<void> {
    if (permission === 'blocked') return system.openSettings('app');
    await enableCapture(runtime);
    updateFlags({ hasAskedCapture: true });
    await refetch();
  }

  const isRefused = permission === 'denied' || permission === 'blocked';
  return {
    isEnabled,
    isPermissionMissing: isRefused || (isEnabled && permission === 'undetermined'),
    isPermissionBlocked: permission === 'blocked',
    enableCapture: () => runTask(requestCapture()),
    disableCapture: () => updateSettings({ captureEnabled: false }),
  };
}
