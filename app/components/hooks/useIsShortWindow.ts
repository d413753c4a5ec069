import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 600;

/** Returns true on a small phone or a phone in landscape, where figures and spacing shrink. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
