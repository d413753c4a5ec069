import { useShallow } from 'zustand/react/shallow';

import type { Coordinates } from 'app/astronomy/sunPosition';
import { getCoordinates } from 'app/domain/coordinates';

import { useSettings } from './hooks';

/** Returns the stored location. The object keeps its identity until the location changes. */
export function useCoordinates(): Coordinates | null {
  return useSettings(useShallow(getCoordinates));
}
