import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { Button } from 'app/components/Button';
import { useFormatters, useNightStore } from 'app/stores/hooks';

import { ErrorLayout } from './ErrorLayout';

/** The engine runs outside React, so a night continues. Its alarm can be stopped from here. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const night = useNightStore((state) => (state.isMissed ? null : state.openNight));
  const completeNight = useNightStore((state) => state.completeNight);
  return (
    <ErrorLayout
      title={t('errorScreen.renderTitle')}
      description={
        night
          ? t('errorScreen.nightRunning', { time: formatTime(night.wakeAt) })
          : t('errorScreen.renderDescription')
      }
      onRetry={resetErrorBoundary}
      secondaryButton={
        night?.state === 'ringing' && (
          <Button variant="secondary" label={t('ringing.up')} onPress={completeNight} />
        )
      }
    />
  );
}
