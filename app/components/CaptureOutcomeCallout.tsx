import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CaptureOutcome } from 'app/domain/clipList';

import { Callout, type CalloutProps } from './Callout';

const ICONS: Record<CaptureOutcome, Pick<CalloutProps, 'icon' | 'iconColor'>> = {
  quiet: { icon: 'moon', iconColor: 'secondaryText' },
  capReached: { icon: 'clock' },
  denied: { icon: 'mic-off' },
  lowStorage: { icon: 'hard-drive' },
  failed: { icon: 'mic-off' },
};

export function CaptureOutcomeCallout({ outcome }: { outcome: CaptureOutcome }): ReactElement {
  const { t } = useTranslation();
  return (
    <Callout
      {...ICONS[outcome]}
      title={t(`capture.outcomes.${outcome}.title`)}
      description={t(`capture.outcomes.${outcome}.description`)}
    />
  );
}
