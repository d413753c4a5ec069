import { AppState } from 'react-native';

import type { Lifecycle } from 'app/services/lifecycle';
import type { Unsubscribe } from 'app/services/subscription';

/**
 * iOS is 'inactive' but still visible under a call banner or a permission prompt. That state is not
 * reported, but the return from it is, because playback or a permission may have changed.
 */
function subscribe(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener(true);
    if (state === 'background') listener(false);
  });
  return () => subscription.remove();
}

export function createLifecycle(): Lifecycle {
  return { isForeground: () => AppState.currentState !== 'background', subscribe };
}
