import type { ComponentProps, ReactElement } from 'react';

import { Text } from 'app/components/Text';
import { useIsShortWindow } from 'app/components/useIsShortWindow';

/** Small text over the sky. In a short window it is smaller, which leaves room for the dial. */
export function SkyCaption(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      variant="caption"
      color="textOnSky"
      size={useIsShortWindow() ? 11.5 : undefined}
      {...props}
    />
  );
}
