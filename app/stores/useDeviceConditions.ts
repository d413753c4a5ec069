import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { DeviceConditions } from 'app/domain/deviceConditions';
import { readDeviceConditions } from 'app/engine/deviceConditions';

import { useServices } from './hooks';

/** Polls the device once a second while the screen is visible, and renders only on a change. */
export function useDeviceConditions(): DeviceConditions | null {
  const services = useServices();
  const isFocused = useIsFocused();
  const [conditions, setConditions] = useState<DeviceConditions | null>(null);

  useEffect(() => {
    if (!isFocused) return;
    let previousJson = '';

    async function refreshConditions(): Promise<void> {
      if (!services.lifecycle.isForeground()) return;
      const current = await readDeviceConditions(services);
      const json = JSON.stringify(current);
      if (json !== previousJson) setConditions(current);
      previousJson = json;
    }

    void refreshConditions();
    return services.clock.subscribeToSeconds(() => void refreshConditions());
  }, [services, isFocused]);

  return conditions;
}
