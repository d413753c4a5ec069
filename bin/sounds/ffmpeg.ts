import { spawnSync } from 'node:child_process';

import type { Signal } from './signal';

/** EBU R 128 figures. */
export interface Loudness {
  integratedLufs: number;
  rangeLu: number;
  truePeakDb: number;
}

const RAW_FORMAT = ['-f', 'f32le', '-ac', '1'];

/** Runs ffmpeg on input, which is a file path or a signal, and returns its stdout and its log. */
function runFfmpeg(
  input: string | Signal,
  outputArguments: string[],
): { output: Buffer; log: string } {
  const isFile = typeof input === 'string';
  const inputArguments = isFile
    ? ['-i', input]
    : [...RAW_FORMAT, '-ar', `${input.sampleRateHz}`, '-i', '-'];
  const { error, status, stdout, stderr } = spawnSync(
    'ffmpeg',
    ['-hide_banner', '-nostats', '-y', ...inputArguments, ...outputArguments],
    { input: isFile ? undefined : input.samples, maxBuffer: Infinity },
  );
  if (error) throw error;
  const log = stderr.toString();
  if (status !== 0) throw new Error(`ffmpeg exited with status ${status}:\n${log}`);
  return { output: stdout, log };
}

function readSignal(input: string | Signal, sampleRateHz: number, filter: string): Signal {
  const { output } = runFfmpeg(input, ['-af', filter, ...RAW_FORMAT, '-']);
  return { samples: new Float32Array(new Uint8Array(output).buffer), sampleRateHz };
}

export function decodeFile(filePath: string, sampleRateHz: number): Signal {
  return readSignal(filePath, sampleRateHz, `aresample=${sampleRateHz}`);
}

export function filterSignal(signal: Signal, filter: string): Signal {
  return readSignal(signal, signal.sampleRateHz, filter);
}

export function encodeSignal(signal: Signal, codecArguments: string[], outputPath: string): void {
  // bitexact omits encoder tags and random stream ids, so equal input gives an equal file.
  runFfmpeg(signal, [...codecArguments, '-bitexact', outputPath]);
}

export function measureLoudness(input: string | Signal): Loudness {
  const { log } = runFfmpeg(input, [
    '-af',
    'ebur128=peak=true:framelog=verbose',
    '-f',
    'null',
    '-',
  ]);
  const summary = log.slice(log.lastIndexOf('Summary:'));
  const readFigure = (label: string): number => {
    const figure = Number(new RegExp(`\\s${label}:\\s+(\\S+)`).exec(summary)?.[1]);
    if (Number.isFinite(figure)) return figure;
    throw new Error(`ebur128 reported no finite "${label}"; the input may be silent:\n${summary}`);
  };
  return {
    integratedLufs: readFigure('I'),
    rangeLu: readFigure('LRA'),
    truePeakDb: readFigure('Peak'),
  };
}
