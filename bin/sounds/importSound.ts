import path from 'node:path';

import { SOUND_IDS, type SoundId } from 'app/domain/sound';

import { BACKUP_INPUT_SOUND_IDS, buildBackupAlarms } from './backupAlarms';
import { decodeFile } from './ffmpeg';
import { writeSoundFile } from './soundFile';
import { SOUND_PROFILES } from './soundProfiles';
import { writeWaveform } from './waveform';
import { SOUND_DIRECTORY } from '../paths';

const USAGE = `Usage: bin/import-sound <soundId> <source file>
soundId is one of: ${SOUND_IDS.join(', ')}`;

async function importSound(soundId: SoundId, sourcePath: string): Promise<void> {
  const { fileName, sampleRateHz, editSource, ...target } = SOUND_PROFILES[soundId];
  writeSoundFile(fileName, editSource(decodeFile(sourcePath, sampleRateHz)), target);
  await writeWaveform(soundId, decodeFile(path.join(SOUND_DIRECTORY, fileName), sampleRateHz));
  if (BACKUP_INPUT_SOUND_IDS.includes(soundId)) buildBackupAlarms();
  console.log(`Next, update "${soundId}" in app/assets/sounds/credits.json.`);
}

const [soundIdArgument, sourceArgument, ...extraArguments] = process.argv.slice(2);
const soundId = SOUND_IDS.find((id) => id === soundIdArgument);

if (soundId && sourceArgument && extraArguments.length === 0) {
  void importSound(soundId, path.resolve(sourceArgument));
} else {
  console.error(USAGE);
  process.exitCode = 2;
}
