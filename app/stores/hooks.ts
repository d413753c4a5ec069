import { createContext, useContext, type Context } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Flags } from 'app/domain/flags';
import type { Settings } from 'app/domain/settings';
import type { Formatters } from 'app/i18n/formatters';
import type { Services } from 'app/services/services';

import type { AlarmState } from './alarmStore';
import type { AppRuntime } from './appRuntime';
import type { LocaleState } from './localeStore';
import type { NightStoreState } from './nightStore';
import type { PlaybackState } from './playbackStore';
import type { ToastState } from './toastStore';

export const RuntimeContext = createContext<AppRuntime | null>(null);
export const LocaleContext = createContext<StoreApi<LocaleState> | null>(null);

function useRequiredContext<Value>(context: Context<Value | null>, contextName: string): Value {
  const value = useContext(context);
  if (!value) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useRuntime(): AppRuntime {
  return useRequiredContext(RuntimeContext, 'RuntimeContext');
}

export function useServices(): Services {
  return useRuntime().services;
}

export function useLocale<Value>(selector: (state: LocaleState) => Value): Value {
  return useStore(useRequiredContext(LocaleContext, 'LocaleContext'), selector);
}

export function useFormatters(): Formatters {
  return useLocale((state) => state.formatters);
}

export function useSettings<Value>(selector: (settings: Settings) => Value): Value {
  return useStore(useRuntime().settingsStore, (state) => selector(state.values));
}

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  return useStore(useRuntime().settingsStore, (state) => state.updateValues);
}

export function usePreviewSettings(): (changes: Partial<Settings>) => void {
  return useStore(useRuntime().settingsStore, (state) => state.previewValues);
}

export function useFlags<Value>(selector: (flags: Flags) => Value): Value {
  return useStore(useRuntime().flagsStore, (state) => selector(state.values));
}

export function useUpdateFlags(): (changes: Partial<Flags>) => void {
  return useStore(useRuntime().flagsStore, (state) => state.updateValues);
}

export function useNightStore<Value>(selector: (state: NightStoreState) => Value): Value {
  return useStore(useRuntime().nightStore, selector);
}

export function useAlarmStore<Value>(selector: (state: AlarmState) => Value): Value {
  return useStore(useRuntime().alarmStore, selector);
}

export function usePlaybackStore<Value>(selector: (state: PlaybackState) => Value): Value {
  return useStore(useRuntime().playbackStore, selector);
}

export function useToastStore<Value>(selector: (state: ToastState) => Value): Value {
  return useStore(useRuntime().toastStore, selector);
}
