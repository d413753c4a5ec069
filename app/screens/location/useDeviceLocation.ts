import { useEffect, useRef, useState } from 'react';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { createLogger } from 'app/logger';
import type { LocationProvider } from 'app/services/locationProvider';
import { useServices } from 'app/stores/hooks';

const logger = createLogger('useDeviceLocation');

export type LocationFailure = 'denied' | 'blocked' | 'unavailable';

interface DeviceLocation {
  status: 'idle' | 'pending' | LocationFailure;
  /** Resolves to null when the request fails, is cancelled or outlives the component. */
  requestFix: () => Promise<Coordinates | null>;
  /** Also clears a failure. */
  cancelRequest: () => void;
}

async function readLocation(
  provider: LocationProvider,
): Promise<{ coordinates: Coordinates } | { failure: LocationFailure }> {
  try {
    const permission = await provider.requestPermission();
    if (permission === 'blocked') return { failure: 'blocked' };
    if (permission !== 'granted') return { failure: 'denied' };
    const coordinates = await provider.getCurrentCoordinates();
    return coordinates ? { coordinates } : { failure: 'unavailable' };
  } catch (error) {
    logger.logError('readLocation failed', error);
    return { failure: 'unavailable' };
  }
}

export function useDeviceLocation(): DeviceLocation {
  const { locationProvider } = useServices();
  const [status, setStatus] = useState<DeviceLocation['status']>('idle');
  const activeRequest = useRef<Promise<unknown> | null>(null);

  useEffect(
    () => () => {
      activeRequest.current = null;
    },
    [],
  );

  async function requestFix(): Promise<Coordinates | null> {
    const request = readLocation(locationProvider);
    activeRequest.current = request;
    setStatus('pending');
    const result = await request;
    if (activeRequest.current !== request) return null;
    setStatus('failure' in result ? result.failure : 'idle');
    return 'failure' in result ? null : result.coordinates;
  }

  function cancelRequest(): void {
    activeRequest.current = null;
    setStatus('idle');
  }

  return { status, requestFix, cancelRequest };
}
