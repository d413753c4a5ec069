import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SoundId } from 'app/domain/sound';

import { OptionRow } from './OptionRow';
import { SoundPreviewButton } from './SoundPreviewButton';
import { useSoundCredit } from './useSoundCredit';

interface SoundOptionProps {
  soundId: SoundId;
  previewVolume?: number;
  isSelected: boolean;
  onSelect: () => void;
}

/** A sound that can be heard before it is chosen. */
export function SoundOption({
  soundId,
  previewVolume,
  ...rowProps
}: SoundOptionProps): ReactElement {
  const { t } = useTranslation();
  const credit = useSoundCredit(soundId);
  return (
    <OptionRow
      {...rowProps}
      leading={<SoundPreviewButton soundId={soundId} volume={previewVolume} />}
      title={t(`sounds.${soundId}`)}
      description={credit}
    />
  );
}
