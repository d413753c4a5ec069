import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

import { Button } from 'app/components/Button';

/** The OS moves the screen reader's focus by itself during the screen's transition. */
const FOCUS_DELAY_MS = 600;

/** The large button that stops an alarm. It takes the screen reader's focus when it appears. */
export function AlarmButton({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactElement {
  const buttonRef = useRef<View>(null);
  useEffect(() => {
    const timer = setTimeout(() => {
      if (buttonRef.current) AccessibilityInfo.sendAccessibilityEvent(buttonRef.current, 'focus');
    }, FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button ref={buttonRef} label={label} onPress={onPress} variant="alarm" />;
}
