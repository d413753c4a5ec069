import type { SoundId } from 'app/domain/sound';

import bellCrickets from './bell_crickets.wav';
import bushWarbler from './bush_warbler.m4a';
import dawnChorus from './dawn_chorus.m4a';
import keepAlive from './keep_alive.wav';
import midnightForest from './midnight_forest.wav';
import quietGrove from './quiet_grove.m4a';
import rainyNight from './rainy_night.wav';
import springForest from './spring_forest.m4a';

/** The Metro asset of each sound. The backup alarms are native resources; see app.config.ts. */
export const SOUND_FILES: Record<SoundId | 'keepAlive', number> = {
  dawnChorus,
  springForest,
  quietGrove,
  bushWarbler,
  midnightForest,
  rainyNight,
  bellCrickets,
  keepAlive,
};
