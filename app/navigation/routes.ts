import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { LocalDate } from 'app/domain/localDate';

export type TabParamList = {
  Home: undefined;
  Log: undefined;
  Bookmarks: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  NightMode: undefined;
  Ringing: undefined;
  MissedAlarm: undefined;
  MorningPlayer: undefined;
  Summary: undefined;

  Player: undefined;
  NightRing: { nightId: string };
  NightClips: { nightId: string };
  BookmarkDetail: { seasonIndex: number; date?: LocalDate };
  AboutSeasons: undefined;
  Location: undefined;
  SunMethod: undefined;
  AlarmCheck: undefined;
  UsageAdvice: undefined;
  WakingNotes: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export type ScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
