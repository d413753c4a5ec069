import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { useBackButton } from 'app/components/hooks/useBackButton';
import { computeMorningVolume } from 'app/domain/nightTimeline';
import { MORNING_SOUND_ID } from 'app/domain/sound';
import { useFlags, useNightStore } from 'app/stores/hooks';

import { PlayerView } from './PlayerView';

/** The Player that Home opens. */
export function PlayerScreen(): ReactElement {
  const navigation = useNavigation();
  const volume = useFlags((flags) => flags.playerVolume);
  return (
    <PlayerView
      soundId={MORNING_SOUND_ID}
      initialVolume={volume}
      onClose={() => navigation.goBack()}
    />
  );
}

/** The Player after "I'm up". It continues the night's wake sound, and leads to the summary. */
export function MorningPlayerScreen(): ReactNode {
  const night = useNightStore((state) => state.morning?.night);
  const showMorningStep = useNightStore((state) => state.showMorningStep);
  const showSummary = (): void => showMorningStep('summary');
  useBackButton(showSummary);
  if (!night) return null;
  return (
    <PlayerView
      soundId={night.wakeSound}
      initialVolume={computeMorningVolume(night)}
      onClose={showSummary}
    />
  );
}
