import { AccessibilityInfo, TextInput } from 'react-native';

// React Native has these two functions, and react-native-web lacks them.
Object.assign(AccessibilityInfo, {
  sendAccessibilityEvent: (element: HTMLElement) => element.focus({ focusVisible: false }),
});
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser rejects a pending play() when pause() follows it, and expo-audio leaves that unhandled.
// eslint-disable-next-line @typescript-eslint/unbound-method -- it is called with an explicit this
const playElement = HTMLMediaElement.prototype.play;
HTMLMediaElement.prototype.play = function () {
  return playElement.call(this).catch((error: DOMException) => {
    if (error.name !== 'AbortError') throw error;
  });
};

// A browser would scroll a sheet's content to a field that takes focus while the sheet slides in.
HTMLInputElement.prototype.focus = function focusWithoutScrolling(): void {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};
