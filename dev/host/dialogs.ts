/** React Native's `Modal`s, which react-native-web puts outside the root. */
export const isDialogOpen = () =>
  document.querySelector('body > :not(#root) [aria-modal]') !== null;

/** Asks the topmost one to close, as Android's Back does. */
export const dismissDialog = () =>
  document.dispatchEvent(new KeyboardEvent('keyup', {key: 'Escape'}));
