import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from 'app/theme/colors';
import { usePalette } from 'app/theme/palette';
import { createCircleStyle } from 'app/theme/sharedStyles';

import { Icon, type IconName } from './Icon';

/** A decorative icon in a circle. */
export function IconBadge({
  icon,
  size,
  color = 'accent',
}: {
  icon: IconName;
  size: number;
  color?: ColorName;
}): ReactElement {
  const backgroundColor = usePalette().surfaceRaised;
  return (
    <View style={[createCircleStyle(size), { backgroundColor }]}>
      <Icon name={icon} size={Math.round(size * 0.43)} color={color} />
    </View>
  );
}
