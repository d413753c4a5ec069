import { fireEvent, screen } from '@testing-library/react-native';

/** Performs a screen reader's action on the adjustable control with this accessible name. */
export function performAccessibilityAction(name: string, actionName: string): void {
  fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
}
