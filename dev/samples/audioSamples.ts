import { parseAdtsFrames, type AdtsFrame } from 'app/domain/adts';

import { decodeBase64 } from './base64';
import samples from './samples.json';

export type SampleId = keyof typeof samples;

export interface MeteredFrame extends AdtsFrame {
  levelDb: number;
}

export const SAMPLE_IDS = Object.keys(samples) as SampleId[];

/** Pairs each ADTS frame in bytes with the entry of levelsDb at the same index. */
export function createMeteredFrames(bytes: Uint8Array, levelsDb: number[]): MeteredFrame[] {
  return parseAdtsFrames(bytes).frames.map((frame, index) => {
    const levelDb = levelsDb[index];
    if (levelDb === undefined) throw new RangeError(`levelsDb has no entry for frame ${index}`);
    return { ...frame, levelDb };
  });
}

export function loadSampleFrames(sampleId: SampleId): MeteredFrame[] {
  const { adtsBase64, levelsDb } = samples[sampleId];
  return createMeteredFrames(decodeBase64(adtsBase64), levelsDb);
}

/** Returns the sample's frames, looped until they last at least durationMs. */
export function loopSampleFrames(sampleId: SampleId, durationMs: number): MeteredFrame[] {
  const frames = loadSampleFrames(sampleId);
  const frameCount = Math.ceil(durationMs / (frames[0]?.durationMs ?? Infinity));
  const loopCount = Math.ceil(frameCount / frames.length);
  return Array.from({ length: loopCount }, () => frames)
    .flat()
    .slice(0, frameCount);
}

/** Returns the words spoken in the sample, or null when it holds no speech. */
export function getSampleTranscript(sampleId: SampleId): string | null {
  return samples[sampleId].transcript;
}
