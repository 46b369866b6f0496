import { TextInput } from 'react-native';

/** Adds currentlyFocusedInput, which the bottom sheet calls and react-native-web lacks. */
export function polyfillTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => document.querySelector('input:focus, textarea:focus'),
  });
}
