import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { computeMoonPhase } from 'app/astronomy/moon';
import { HOUR_MS } from 'app/domain/units';
import { useNow } from 'app/stores/useNow';

import { Moon } from './Moon';
import { useMoonDescription } from './useMoonDescription';

export function CurrentMoon(props: Omit<ComponentProps<typeof Moon>, 'moonPhase'>): ReactElement {
  const moon = computeMoonPhase(useNow(HOUR_MS));
  const describeMoon = useMoonDescription();
  return (
    <View accessible role="img" aria-label={describeMoon(moon)}>
      <Moon moonPhase={moon.moonPhase} {...props} />
    </View>
  );
}
