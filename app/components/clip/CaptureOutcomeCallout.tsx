import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, type CalloutProps } from 'app/components/Callout';
import type { CaptureOutcome } from 'app/domain/clipList';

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
