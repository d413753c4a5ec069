import type { Database } from 'app/db/database';
import { clips } from 'app/db/schema';
import { computeDurationSec, concatenateBytes } from 'app/domain/adts';
import { computeExpiryCutoff, formatClipFilePath, type Clip } from 'app/domain/clip';
import { normalizeSearchText } from 'app/domain/clipSearch';
import type { Night } from 'app/domain/night';
import { computeClipLevels } from 'app/domain/waveformLevels';
import type { ClipAudio } from 'app/engine/clipExtractor';
import type { ClipStorage } from 'app/services/clipStorage';
import {
  getSampleTranscript,
  loadSampleFrames,
  loopSampleFrames,
  type SampleId,
} from 'dev/samples/audioSamples';

import { insertRows } from './insertRows';

interface SeedClipsOptions {
  database: Database;
  clipStorage: ClipStorage;
  /** Their rows must exist. */
  nights: Night[];
  now: Date;
}

interface ClipTemplate extends Partial<Pick<Clip, 'starred' | 'transcriptState'>> {
  sampleIds: SampleId[];
  isFileMissing?: boolean;
}

type ClipRow = typeof clips.$inferInsert;
type SeedAudio = Omit<ClipAudio, 'startedAt'>;

const ROOM_LEVEL_DB = -58;
const LEADING_QUIET_MS = 1700;
const TRAILING_QUIET_MS = 3000;
const FIRST_CLIP_FRACTION = 0.432;
const CLIP_SPACING_FRACTION = 0.193;
const OLD_NIGHTS_PER_CLIP = 6;

/** The clips of the nights within the retention period, latest first. The list repeats. */
const RECENT_TEMPLATES: ClipTemplate[][] = [
  [
    { sampleIds: ['rustle', 'talkNote', 'rustle'], starred: true, transcriptState: 'done' },
    { sampleIds: ['dreamNote', 'rustle'] },
    { sampleIds: ['rustle', 'room', 'rustle'], transcriptState: 'noSpeech' },
  ],
  [],
  [
    { sampleIds: ['rustle', 'callNote'], transcriptState: 'done' },
    { sampleIds: ['dreamNote', 'room', 'talkNote'], transcriptState: 'failed' },
  ],
  [{ sampleIds: ['rustle'], isFileMissing: true }, { sampleIds: ['callNote', 'room', 'rustle'] }],
  [],
  [],
  [{ sampleIds: ['rustle', 'rustle', 'room', 'dreamNote', 'room', 'callNote'] }],
  [],
  [],
];

const OLD_TEMPLATES: ClipTemplate[] = [
  { sampleIds: ['dreamNote'], starred: true, transcriptState: 'done' },
  { sampleIds: ['rustle', 'talkNote'], starred: true },
  { sampleIds: ['callNote'], starred: true, transcriptState: 'done' },
];

const audioCache = new Map<ClipTemplate, SeedAudio>();

function getAudio(template: ClipTemplate): SeedAudio {
  const cachedAudio = audioCache.get(template);
  if (cachedAudio) return cachedAudio;
  const frames = [
    ...loopSampleFrames('room', LEADING_QUIET_MS),
    ...template.sampleIds.flatMap(loadSampleFrames),
    ...loopSampleFrames('room', TRAILING_QUIET_MS),
  ];
  const levelsDb = frames.map((frame) => frame.levelDb);
  const audio = {
    bytes: concatenateBytes(frames.map((frame) => frame.bytes)),
    durationSec: computeDurationSec(frames),
    peakDb: Math.max(...levelsDb),
    levels: computeClipLevels(levelsDb, ROOM_LEVEL_DB),
  };
  audioCache.set(template, audio);
  return audio;
}

function selectTemplates(night: Night, nightIndex: number, now: Date): ClipTemplate[] {
  if (night.goodNightAt > computeExpiryCutoff(now)) {
    return RECENT_TEMPLATES[nightIndex % RECENT_TEMPLATES.length] ?? [];
  }
  if (nightIndex % OLD_NIGHTS_PER_CLIP !== 0) return [];
  const templateIndex = (nightIndex / OLD_NIGHTS_PER_CLIP) % OLD_TEMPLATES.length;
  return OLD_TEMPLATES.slice(templateIndex, templateIndex + 1);
}

/** Writes the file of a clip that starts at nightFraction of the night, and returns its row. */
function writeClipFile(
  clipStorage: ClipStorage,
  night: Night,
  template: ClipTemplate,
  nightFraction: number,
): ClipRow {
  const { sampleIds, starred = false, transcriptState = 'none' } = template;
  const { bytes, ...audioValues } = getAudio(template);
  const startMs = night.goodNightAt.getTime();
  const endMs = Math.min(night.wakeAt.getTime(), night.upAt?.getTime() ?? Infinity);
  const startedAt = new Date(startMs + nightFraction * (endMs - startMs));
  const filePath = formatClipFilePath(night.id, startedAt);
  if (!template.isFileMissing) clipStorage.writeFile(filePath, bytes);
  const transcript =
    transcriptState === 'done'
      ? sampleIds.flatMap((sampleId) => getSampleTranscript(sampleId) ?? []).join(' ')
      : null;
  return {
    ...audioValues,
    id: `${night.id}-${startedAt.getTime()}`,
    nightId: night.id,
    startedAt,
    filePath,
    starred,
    transcript,
    searchText: transcript && normalizeSearchText(transcript),
    transcriptState,
    transcriptFailure: transcriptState === 'failed' ? 'language' : null,
  };
}

/** Adds audible clips to the finished nights: several to recent ones, a few starred to older ones. */
export async function seedClips(options: SeedClipsOptions): Promise<void> {
  const { database, clipStorage, nights, now } = options;
  const rows = nights
    .filter((night) => !night.isNap && night.state === 'done')
    .sort((first, second) => second.goodNightAt.getTime() - first.goodNightAt.getTime())
    .flatMap((night, nightIndex) =>
      selectTemplates(night, nightIndex, now).map((template, index) =>
        writeClipFile(
          clipStorage,
          night,
          template,
          FIRST_CLIP_FRACTION + index * CLIP_SPACING_FRACTION,
        ),
      ),
    );
  await insertRows(database, clips, rows);
}
