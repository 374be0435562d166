/** Makes the browser deliver touches and keys as a phone does. */
export const emulatePhoneInput = (): void => {
  // A browser ends a touch with a click on whatever is then under the finger, such as the sheet
  // that a long press opened.
  window.addEventListener('touchend', event => {
    const modal = document.querySelector('[aria-modal]');
    if (event.cancelable && modal && !modal.contains(event.target as Node)) {
      event.preventDefault();
    }
  });

  // An input method consumes the Enter that confirms a conversion.
  window.addEventListener(
    'keydown',
    event => {
      if (event.isComposing && event.key === 'Enter') {
        event.preventDefault();
      }
    },
    { capture: true },
  );
};
