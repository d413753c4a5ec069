import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { useAnnouncement } from 'app/components/hooks/useAnnouncement';
import { useOpenSystemSettings } from 'app/stores/useOpenSystemSettings';

import type { LocationFailure } from './useDeviceLocation';

export function LocationFailureCard({ failure }: { failure: LocationFailure }): ReactElement {
  const { t } = useTranslation();
  const openSystemSettings = useOpenSystemSettings();
  const title = t(`location.failures.${failure}.title`);
  useAnnouncement(title);

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => openSystemSettings('app'),
  };
  return (
    <RowCard>
      <Callout
        icon="alert-circle"
        iconColor="danger"
        title={title}
        description={t(`location.failures.${failure}.description`)}
        action={failure === 'blocked' ? settingsAction : undefined}
      />
    </RowCard>
  );
}
