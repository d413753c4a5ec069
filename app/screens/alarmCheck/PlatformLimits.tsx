import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout, type CalloutProps } from 'app/components/Callout';
import { RowCard } from 'app/components/Card';
import { useServices } from 'app/stores/hooks';
import { useOpenSystemSettings } from 'app/stores/useOpenSystemSettings';

const LIMITS = {
  ios: [
    { name: 'iosSilent', icon: 'bell-off' },
    { name: 'iosFocus', icon: 'moon' },
    { name: 'iosRepeat', icon: 'repeat' },
    { name: 'iosAlarmCount', icon: 'calendar' },
  ],
  android: [
    { name: 'androidDoNotDisturb', icon: 'moon' },
    { name: 'androidBattery', icon: 'battery' },
    { name: 'androidRestart', icon: 'power' },
    { name: 'androidShade', icon: 'chevrons-down' },
    { name: 'androidTravel', icon: 'globe' },
  ],
} as const;

/** The limits of the backup alarm that the app can neither read nor change. */
export function PlatformLimits(): ReactElement {
  const { t } = useTranslation();
  const { system } = useServices();
  const openSystemSettings = useOpenSystemSettings();
  const actions: Record<string, CalloutProps['action']> = {
    iosFocus: {
      label: t('common.openSettings'),
      onPress: () => openSystemSettings('app'),
    },
    androidDoNotDisturb: {
      label: t('conditions.openSoundSettings'),
      onPress: () => openSystemSettings('sound'),
    },
    androidBattery: {
      label: t('alarmCheck.limits.androidBattery.action'),
      onPress: () => openSystemSettings('batteryOptimization'),
    },
  };
  return (
    <RowCard>
      {LIMITS[system.platform].map(({ name, icon }) => (
        <Callout
          key={name}
          icon={icon}
          iconColor="textMuted"
          title={t(`alarmCheck.limits.${name}.title`)}
          description={t(`alarmCheck.limits.${name}.description`)}
          action={actions[name]}
        />
      ))}
    </RowCard>
  );
}
