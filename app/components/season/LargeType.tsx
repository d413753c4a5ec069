import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from 'app/components/Icon';
import { Touchable } from 'app/components/Touchable';
import { useFlags, useUpdateFlags } from 'app/stores/hooks';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { createCircleStyle } from 'app/theme/sharedStyles';

const LARGE_TYPE_SCALE = 1.375;

interface LargeTypeState {
  isLargeType: boolean;
  /** The factor to apply to font sizes. */
  textScale: number;
  toggleLargeType: () => void;
}

export function useLargeType(): LargeTypeState {
  const isLargeType = useFlags((flags) => flags.isLargeType);
  const updateFlags = useUpdateFlags();
  return {
    isLargeType,
    textScale: isLargeType ? LARGE_TYPE_SCALE : 1,
    toggleLargeType: () => updateFlags({ isLargeType: !isLargeType }),
  };
}

/** The title bar control that toggles large type. */
export function LargeTypeButton(): ReactElement {
  const { t } = useTranslation();
  const { isLargeType, toggleLargeType } = useLargeType();
  return (
    <Touchable
      role="switch"
      aria-label={t('seasons.largeType')}
      aria-checked={isLargeType}
      onPress={toggleLargeType}
      style={[styles.button, isLargeType && styles.checkedButton]}
    >
      <Icon name="type" size={22} color={isLargeType ? 'accent' : 'textMuted'} />
    </Touchable>
  );
}

interface LargeTypeAreaProps {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Toggles large type on a tap. Screen readers read its children, and use LargeTypeButton. */
export function LargeTypeArea({ style, children }: LargeTypeAreaProps): ReactElement {
  const { toggleLargeType } = useLargeType();
  return (
    <Pressable accessible={false} tabIndex={-1} onPress={toggleLargeType} style={style}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: createCircleStyle(layout.minTouchSize),
  checkedButton: { backgroundColor: colors.surface },
});
