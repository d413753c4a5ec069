import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { useReduceMotion } from 'app/components/ReduceMotionProvider';
import { AboutSeasonsScreen } from 'app/screens/aboutSeasons/AboutSeasonsScreen';
import { AlarmCheckScreen } from 'app/screens/alarmCheck/AlarmCheckScreen';
import { BookmarkDetailScreen } from 'app/screens/bookmarkDetail/BookmarkDetailScreen';
import { CreditsScreen } from 'app/screens/credits/CreditsScreen';
import { LocationScreen } from 'app/screens/location/LocationScreen';
import { MissedAlarmScreen } from 'app/screens/missedAlarm/MissedAlarmScreen';
import { NightModeScreen } from 'app/screens/nightMode/NightModeScreen';
import { NightRingScreen } from 'app/screens/nightRing/NightRingScreen';
import { NightClipsScreen } from 'app/screens/nightSounds/NightClipsScreen';
import { MorningPlayerScreen, PlayerScreen } from 'app/screens/player/PlayerScreen';
import { PrivacyScreen } from 'app/screens/privacy/PrivacyScreen';
import { RingingScreen } from 'app/screens/ringing/RingingScreen';
import { SummaryScreen } from 'app/screens/summary/SummaryScreen';
import { SunMethodScreen } from 'app/screens/sunMethod/SunMethodScreen';
import { UsageAdviceScreen } from 'app/screens/usageAdvice/UsageAdviceScreen';
import { WakingNotesScreen } from 'app/screens/wakingNotes/WakingNotesScreen';
import { useNightStore } from 'app/stores/hooks';
import type { NightStoreState } from 'app/stores/nightStore';

import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const BASE_SCREENS = {
  Tabs: TabNavigator,
  NightMode: NightModeScreen,
  Ringing: RingingScreen,
  MissedAlarm: MissedAlarmScreen,
  MorningPlayer: MorningPlayerScreen,
  Summary: SummaryScreen,
};
const MORNING_ROUTES = { choice: 'Ringing', player: 'MorningPlayer', summary: 'Summary' } as const;

function selectBaseRoute({
  openNight,
  isMissed,
  morning,
}: NightStoreState): keyof typeof BASE_SCREENS {
  if (isMissed) return 'MissedAlarm';
  if (openNight) return openNight.state === 'sleeping' ? 'NightMode' : 'Ringing';
  return morning ? MORNING_ROUTES[morning.step] : 'Tabs';
}

/** The bottom of the stack follows the night's state. A change of it closes the screens above. */
export function StackNavigator(): ReactElement {
  const baseRoute = useNightStore(selectBaseRoute);
  const isMotionReduced = useReduceMotion();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen
        name={baseRoute}
        component={BASE_SCREENS[baseRoute]}
        options={{ animation: 'fade' }}
      />
      <Stack.Group navigationKey={baseRoute}>
        <Stack.Screen
          name="Player"
          component={PlayerScreen}
          options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
        />
        <Stack.Screen name="NightRing" component={NightRingScreen} />
        <Stack.Screen name="NightClips" component={NightClipsScreen} />
        <Stack.Screen name="BookmarkDetail" component={BookmarkDetailScreen} />
        <Stack.Screen name="AboutSeasons" component={AboutSeasonsScreen} />
        <Stack.Screen name="Location" component={LocationScreen} />
        <Stack.Screen name="SunMethod" component={SunMethodScreen} />
        <Stack.Screen name="AlarmCheck" component={AlarmCheckScreen} />
        <Stack.Screen name="UsageAdvice" component={UsageAdviceScreen} />
        <Stack.Screen name="WakingNotes" component={WakingNotesScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Credits" component={CreditsScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
