import type { SoundId } from 'app/domain/sound';

import { reduceLoudnessRange } from './dynamics';
import { createSleepLoop, createWakeLoop } from './loop';
import { fadeSignal, getDurationSec, type Signal, sliceSignal } from './signal';
import { AAC_CODEC, type EncodingTarget, PCM_CODEC } from './soundFile';

interface SoundProfile extends EncodingTarget {
  fileName: string;
  sampleRateHz: number;
  /** Turns the decoded source into the final audio, at any level. */
  editSource: (source: Signal) => Signal;
}

const MAX_WAKE_RANGE_LU = 12;
/** Looping and encoding follow the compression, and can each widen the range slightly. */
const RANGE_MARGIN_LU = 0.7;

const WARBLER_DURATION_SEC = 16;
const WARBLER_FADE_IN_SEC = 0.02;
const WARBLER_FADE_OUT_SEC = 0.3;

function editWakeSource(source: Signal): Signal {
  return createWakeLoop(reduceLoudnessRange(source, MAX_WAKE_RANGE_LU - RANGE_MARGIN_LU));
}

/** Trims or pads source to WARBLER_DURATION_SEC. */
function editWarblerSource(source: Signal): Signal {
  const trimmed = sliceSignal(source, 0, Math.min(getDurationSec(source), WARBLER_DURATION_SEC));
  const faded = fadeSignal(trimmed, WARBLER_FADE_IN_SEC, WARBLER_FADE_OUT_SEC);
  return sliceSignal(faded, 0, WARBLER_DURATION_SEC);
}

const WAKE_PROFILE = {
  sampleRateHz: 44_100,
  codecArguments: AAC_CODEC,
  loudnessLufs: -18,
  maxRangeLu: MAX_WAKE_RANGE_LU,
  editSource: editWakeSource,
};

const WARBLER_PROFILE = {
  sampleRateHz: 44_100,
  codecArguments: AAC_CODEC,
  loudnessLufs: -13,
  editSource: editWarblerSource,
};

// Sleep sounds are PCM because compressed loops are reported to leave a gap on iOS.
const SLEEP_PROFILE = {
  sampleRateHz: 24_000,
  codecArguments: PCM_CODEC,
  loudnessLufs: -28,
  editSource: createSleepLoop,
};

export const SOUND_PROFILES: Record<SoundId, SoundProfile> = {
  dawnChorus: { ...WAKE_PROFILE, fileName: 'dawn_chorus.m4a' },
  springForest: { ...WAKE_PROFILE, fileName: 'spring_forest.m4a' },
  quietGrove: { ...WAKE_PROFILE, fileName: 'quiet_grove.m4a' },
  bushWarbler: { ...WARBLER_PROFILE, fileName: 'bush_warbler.m4a' },
  midnightForest: { ...SLEEP_PROFILE, fileName: 'midnight_forest.wav' },
  rainyNight: { ...SLEEP_PROFILE, fileName: 'rainy_night.wav' },
  bellCrickets: { ...SLEEP_PROFILE, fileName: 'bell_crickets.wav' },
};
