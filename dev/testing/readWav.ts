import { readFileSync } from 'node:fs';

import { WaveFile } from 'wavefile';

interface Wav {
  format: object;
  samples: Int16Array;
  sampleRateHz: number;
  durationSec: number;
}

/** Reads a mono 16-bit PCM file. */
export function readWav(filePath: string): Wav {
  const { fmt: format, data } = new WaveFile(readFileSync(filePath));
  const { sampleRate: sampleRateHz } = format as { sampleRate: number };
  const { samples: bytes } = data as { samples: Uint8Array };
  const samples = new Int16Array(new Uint8Array(bytes).buffer);
  return { format, samples, sampleRateHz, durationSec: samples.length / sampleRateHz };
}
