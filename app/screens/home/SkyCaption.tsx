import type { ComponentProps, ReactElement } from 'react';

import { useIsShortWindow } from 'app/components/hooks/useIsShortWindow';
import { Text } from 'app/components/Text';

/** Small text over the sky. In a short window it is smaller, which leaves space for the dial. */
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
