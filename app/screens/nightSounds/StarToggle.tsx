import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { Touchable } from 'app/components/Touchable';
import { colors } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

/** The outline of Feather's star, which the icon font cannot fill. */
const STAR_POINTS =
  '12,2 15.09,8.26 22,9.27 17,14.14 18.18,21.02 12,17.77 5.82,21.02 7,14.14 2,9.27 8.91,8.26';

interface StarToggleProps {
  label: string;
  isChecked: boolean;
  iconSize: number;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
}

export function StarToggle({
  label,
  isChecked,
  iconSize,
  onPress,
  style,
}: StarToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onPress()}
      style={[styles.toggle, style]}
    >
      <Svg width={iconSize} height={iconSize} viewBox="0 0 24 24">
        <Polygon
          points={STAR_POINTS}
          fill={isChecked ? colors.accent : 'none'}
          stroke={isChecked ? colors.accent : colors.textMuted}
          strokeWidth={1.8}
          strokeLinejoin="round"
        />
      </Svg>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  toggle: { ...sharedStyles.center, width: layout.minTouchSize, minHeight: layout.minTouchSize },
});
