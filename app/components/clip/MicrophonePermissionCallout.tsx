import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from 'app/components/Callout';
import type { CaptureControl } from 'app/stores/useCaptureControl';

/** Asks for the microphone again, or leads to the system settings after a permanent refusal. */
export function MicrophonePermissionCallout({
  capture,
}: {
  capture: CaptureControl;
}): ReactElement {
  const { t } = useTranslation();
  const labelKey = capture.isPermissionBlocked
    ? 'common.openSettings'
    : 'capture.permission.request';
  return (
    <Callout
      icon="mic-off"
      title={t('capture.permission.title')}
      description={t('capture.permission.description')}
      action={{ label: t(labelKey), onPress: capture.enableCapture }}
    />
  );
}
