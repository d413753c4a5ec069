import { join } from 'node:path';

import type { SleepSoundId } from 'app/domain/sound';

/** Returns the absolute path of the bundled WAV file. */
export function getSleepSoundPath(soundId: SleepSoundId): string {
  const fileName = soundId.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
  return join(__dirname, '../../app/assets/sounds', `${fileName}.wav`);
}
