// Writes samples.json. Needs espeak-ng and ffmpeg. Run: npx tsx dev/samples/generateSamples.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { encodeAdts, renderFilterGraph, scaleToLevel, synthesizeSpeech } from './pcm';

const ROOM_LEVEL_DB = -58;
const SPEECH_LEVEL_DB = -24;

const roomTone = scaleToLevel(
  renderFilterGraph('anoisesrc=duration=10:color=pink:seed=1,highpass=f=120'),
  ROOM_LEVEL_DB,
);

function serializeSample(pcm: Float32Array, transcript: string | null): object {
  const { bytes, levelsDb } = encodeAdts(pcm);
  return {
    transcript,
    levelsDb: levelsDb.map(Math.round),
    adtsBase64: Buffer.from(bytes).toString('base64'),
  };
}

function addRoomTone(pcm: Float32Array): Float32Array {
  return pcm.map((value, index) => value + (roomTone[index] ?? 0));
}

function createSpeechSample(text: string): object {
  return serializeSample(addRoomTone(scaleToLevel(synthesizeSpeech(text), SPEECH_LEVEL_DB)), text);
}

function createNoiseSample(filterGraph: string, levelDb: number): object {
  return serializeSample(addRoomTone(scaleToLevel(renderFilterGraph(filterGraph), levelDb)), null);
}

const samples = {
  room: serializeSample(roomTone.subarray(0, roomTone.length / 10), null),
  noise: createNoiseSample('anoisesrc=duration=1:color=pink:seed=2,highpass=f=200', -28),
  rustle: createNoiseSample(
    'anoisesrc=duration=3:color=pink:seed=3,bandpass=f=1800,tremolo=f=1.3:d=0.9,afade=t=out:d=3',
    -32,
  ),
  talkNote: createSpeechSample('Open the talk with the map, not the numbers. And buy plum tea.'),
  dreamNote: createSpeechSample('I dreamed of a library where every book was a bird.'),
  callNote: createSpeechSample('Call Hana about the cabin in April.'),
};

writeFileSync(join(__dirname, 'samples.json'), JSON.stringify(samples));
