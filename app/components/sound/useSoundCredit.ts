import { useTranslation } from 'react-i18next';

import { SOUND_CATALOG } from 'app/assets/sounds/soundCatalog';
import type { SoundId } from 'app/domain/sound';

/** Returns one line with the sound's recordists and licences, and whether it is synthesized. */
export function useSoundCredit(soundId: SoundId): string {
  const { t } = useTranslation();
  const { credits, isSynthesized } = SOUND_CATALOG[soundId];
  const parts = credits.map(({ recordist, licence }) => {
    const licenceName = licence === 'Public domain' ? t('soundCredit.publicDomain') : licence;
    return `${recordist}, ${licenceName}`;
  });
  return (isSynthesized ? [t('soundCredit.synthesized'), ...parts] : parts).join(' · ');
}
