import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastStore } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { FADE_IN, FADE_OUT } from './fadeAnimations';
import { useAnnouncement } from './hooks/useAnnouncement';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TOAST_DURATION_MS = 7000;

/** Shows the latest failure at the top of the screen, until it is tapped or times out. */
export function Toast(): ReactNode {
  const toast = useToastStore((state) => state.toast);
  const hideToast = useToastStore((state) => state.hideToast);
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={[styles.container, { top: insets.top + 8 }]}
    >
      <Touchable role="alert" onPress={hideToast} style={styles.toast}>
        <Icon name="alert-circle" color="danger" />
        <Text size={14} style={sharedStyles.shrink}>
          {toast.message}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: layout.margin,
    right: layout.margin,
    pointerEvents: 'box-none',
  },
  toast: {
    ...sharedStyles.actionColumn,
    ...sharedStyles.row,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: layout.cardRadius,
    backgroundColor: colors.surfaceRaised,
  },
});
