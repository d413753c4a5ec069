import { useEffect, useState } from 'react';

import type { DeviceConditions } from 'app/domain/deviceConditions';
import { readDeviceConditions } from 'app/engine/deviceConditions';

import { useServices } from './hooks';

/** Polls the device once a second in the foreground, and renders only when a value changes. */
export function useDeviceConditions(): DeviceConditions | null {
  const services = useServices();
  const [conditions, setConditions] = useState<DeviceConditions | null>(null);

  useEffect(() => {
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
  }, [services]);

  return conditions;
}
