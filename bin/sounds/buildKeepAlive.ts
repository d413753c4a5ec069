import path from 'node:path';

import { encodeSignal } from './ffmpeg';
import { createSignal } from './signal';
import { PCM_CODEC } from './soundFile';
import { SOUND_DIRECTORY } from '../paths';

const DURATION_SEC = 60;
const SAMPLE_RATE_HZ = 8000;

// A 20 Hz tone at −84 dBFS is far below the threshold of hearing, yet is not digital silence.
const FREQUENCY_HZ = 20;
const AMPLITUDE = 2 / 32_768;

const tone = createSignal(
  DURATION_SEC,
  SAMPLE_RATE_HZ,
  (index) => AMPLITUDE * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / SAMPLE_RATE_HZ),
);
encodeSignal(tone, PCM_CODEC, path.join(SOUND_DIRECTORY, 'keep_alive.wav'));
