import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConditionName, DeviceConditions } from 'app/domain/deviceConditions';
import { useAlarmStore, useFormatters, useServices } from 'app/stores/hooks';
import { useOpenSystemSettings } from 'app/stores/useOpenSystemSettings';
import { useTaskRunner } from 'app/stores/useTaskRunner';
import type { ColorName } from 'app/theme/colors';

import { Callout, type CalloutProps } from './Callout';
import type { IconName } from './Icon';

export const CONDITION_ICONS: Record<ConditionName, { icon: IconName; iconColor: ColorName }> = {
  backupPermitted: { icon: 'shield', iconColor: 'success' },
  backupNotPermitted: { icon: 'shield-off', iconColor: 'danger' },
  volumeNormal: { icon: 'volume-2', iconColor: 'success' },
  volumeLow: { icon: 'volume-1', iconColor: 'danger' },
  volumeMuted: { icon: 'volume-x', iconColor: 'danger' },
  volumeUnknown: { icon: 'volume', iconColor: 'accent' },
  silentModeOff: { icon: 'bell', iconColor: 'success' },
  silentMode: { icon: 'bell-off', iconColor: 'danger' },
  charging: { icon: 'battery-charging', iconColor: 'success' },
  notCharging: { icon: 'battery', iconColor: 'accent' },
  batteryLow: { icon: 'battery', iconColor: 'accent' },
};
const BATTERY_CONDITIONS: ConditionName[] = ['charging', 'notCharging', 'batteryLow'];
const SOUND_PROBLEMS: ConditionName[] = ['volumeLow', 'volumeMuted', 'silentMode'];

export function useConditionTitle(): (name: ConditionName, conditions: DeviceConditions) => string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (name, { battery, mediaVolume }) => {
    const fraction = BATTERY_CONDITIONS.includes(name) ? battery?.level : mediaVolume;
    return t(`conditions.${name}.title`, { percent: formatPercent(fraction ?? 0) });
  };
}

interface ConditionCalloutProps {
  name: ConditionName;
  conditions: DeviceConditions;
}

/** One device condition with its consequence, and a button where the OS lets the app offer one. */
export function ConditionCallout({ name, conditions }: ConditionCalloutProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const getTitle = useConditionTitle();
  const runTask = useTaskRunner();
  const openSystemSettings = useOpenSystemSettings();
  const requestAlarmPermission = useAlarmStore((state) => state.requestAlarmPermission);

  function getAction(): CalloutProps['action'] {
    if (name === 'backupNotPermitted') {
      return {
        label: t('conditions.backupNotPermitted.action'),
        onPress: () => runTask(requestAlarmPermission()),
      };
    }
    // iOS has no link to its sound settings.
    if (!SOUND_PROBLEMS.includes(name) || system.platform === 'ios') return undefined;
    return {
      label: t('conditions.openSoundSettings'),
      onPress: () => openSystemSettings('sound'),
    };
  }

  const isInaudible = name === 'volumeMuted' && conditions.notificationPermission !== 'granted';
  return (
    <Callout
      {...CONDITION_ICONS[name]}
      title={getTitle(name, conditions)}
      description={
        isInaudible
          ? t('conditions.volumeMuted.descriptionWithoutBackup')
          : t(`conditions.${name}.description`)
      }
      action={getAction()}
    />
  );
}
