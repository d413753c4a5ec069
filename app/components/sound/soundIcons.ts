import type { IconName } from 'app/components/Icon';
import type { SleepSoundId } from 'app/domain/sound';

export const SLEEP_SOUND_ICONS: Record<SleepSoundId, IconName> = {
  midnightForest: 'wind',
  rainyNight: 'cloud-drizzle',
  bellCrickets: 'music',
};
