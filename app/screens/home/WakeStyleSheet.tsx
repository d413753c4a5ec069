import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { Sheet } from 'app/components/sheet/Sheet';
import { usePlaybackCleanup } from 'app/components/sound/usePlaybackCleanup';
import { WakeStylePicker } from 'app/components/wakeStyle/WakeStylePicker';
import { useSettings } from 'app/stores/hooks';

import { ScheduleTimes } from './ScheduleTimes';

export function WakeStyleSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const style = useSettings((settings) => settings.style);
  usePlaybackCleanup();
  return (
    <Sheet
      title={t('wakeStyle.title')}
      description={t(`wakeStyle.descriptions.${style}`)}
      onClose={onClose}
    >
      <WakeStylePicker />
      <ScheduleTimes napMinutes={null} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
