import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { usePlaybackStore } from 'app/stores/hooks';

/** Stops playback when the calling component unmounts or its screen loses focus. */
export function usePlaybackCleanup(): void {
  const stopPlayback = usePlaybackStore((state) => state.stopPlayback);
  useFocusEffect(useCallback(() => stopPlayback, [stopPlayback]));
}
