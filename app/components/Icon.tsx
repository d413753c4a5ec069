import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather';
import type { ReactElement } from 'react';

import type { ColorName } from 'app/theme/colors';
import { usePalette } from 'app/theme/palette';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessibility label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const palette = usePalette();
  return <Feather name={name} size={size} color={palette[color]} aria-hidden />;
}
