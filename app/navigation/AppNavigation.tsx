import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SheetHost } from 'app/components/sheet/SheetHost';
import { Toast } from 'app/components/Toast';
import { BackupAlarmScreen } from 'app/screens/backupAlarm/BackupAlarmScreen';
import { useAlarmStore } from 'app/stores/hooks';
import { useScreenAwake } from 'app/stores/useScreenAwake';
import { colors } from 'app/theme/colors';
import { sharedStyles } from 'app/theme/sharedStyles';

import { StackNavigator } from './StackNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};

/** The layers of the UI, bottom to top: screens, sheets, a ringing backup alarm and the toast. */
export function AppNavigation(): ReactElement {
  const firedAlarm = useAlarmStore((state) => state.firedAlarm);
  useScreenAwake();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <View aria-hidden={firedAlarm !== null} collapsable={false} style={sharedStyles.fill}>
        <SheetHost>
          <StackNavigator />
        </SheetHost>
      </View>
      {firedAlarm && <BackupAlarmScreen alarm={firedAlarm} />}
      <Toast />
    </NavigationContainer>
  );
}
