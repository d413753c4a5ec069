import { AccessibilityInfo, TextInput } from 'react-native';

// React Native has these two functions, and react-native-web lacks them.
Object.assign(AccessibilityInfo, {
  sendAccessibilityEvent: (element: HTMLElement) => element.focus({ focusVisible: false }),
});
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
