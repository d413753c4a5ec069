import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from 'app/components/Icon';
import { Touchable } from 'app/components/Touchable';
import { colors, type ColorName } from 'app/theme/colors';
import { layout } from 'app/theme/layout';
import { sharedStyles } from 'app/theme/sharedStyles';

import { SkyCaption } from './SkyCaption';

interface ChipProps {
  icon: IconName;
  iconColor?: ColorName;
  label: string;
  /** The name of the setting, which a screen reader speaks before label. */
  settingName?: string;
  onPress: () => void;
}

export function Chip({ icon, iconColor, label, settingName, onPress }: ChipProps): ReactElement {
  return (
    <Touchable
      aria-label={settingName ? `${settingName}, ${label}` : label}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={styles.chip}>
        <Icon name={icon} size={15} color={iconColor} />
        <SkyCaption color="text" style={sharedStyles.shrink}>
          {label}
        </SkyCaption>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { flexShrink: 1, justifyContent: 'center', minHeight: layout.minTouchSize },
  chip: {
    ...sharedStyles.row,
    gap: 6,
    minHeight: 34,
    paddingHorizontal: 11,
    paddingVertical: 3,
    borderWidth: 1,
    borderColor: colors.scrimBorder,
    borderRadius: 22,
    backgroundColor: colors.scrim,
  },
});
