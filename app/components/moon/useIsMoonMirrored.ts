import { useSettings } from 'app/stores/hooks';

/** Returns true at a southern latitude, where the waxing moon is lit on the left. */
export function useIsMoonMirrored(): boolean {
  return useSettings(({ lat }) => lat !== null && lat < 0);
}
