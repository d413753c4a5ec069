import { SOUND_IDS, type SoundId } from 'app/domain/sound';

import credits from './credits.json';
import waveforms from './waveforms.json';

export interface SoundCredit {
  recordist: string;
  source: string;
  /** A licence name such as 'CC BY 4.0', or 'Public domain'. */
  licence: string;
}

export interface SoundInfo {
  durationSec: number;
  /** 96 bar heights in [0, 1], relative to this sound's own quietest and loudest parts. */
  levels: number[];
  /** True when any part of the sound is synthesized. */
  isSynthesized: boolean;
  /** The recordings that the sound was edited from. Empty when it is fully synthesized. */
  credits: SoundCredit[];
}

// bin/import-sound writes waveforms.json. Maintainers edit credits.json.
function createSoundInfo(soundId: SoundId): SoundInfo {
  return { ...waveforms[soundId], ...credits[soundId] };
}

export const SOUND_CATALOG = Object.fromEntries(
  SOUND_IDS.map((soundId) => [soundId, createSoundInfo(soundId)]),
) as Record<SoundId, SoundInfo>;
