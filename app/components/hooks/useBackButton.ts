import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Replaces the action of Android's Back button while the calling component is mounted. */
export function useBackButton(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

/** Makes Android's Back button do nothing, so that it cannot end a night or an alarm. */
export function useIgnoredBackButton(): void {
  useBackButton(() => undefined);
}
