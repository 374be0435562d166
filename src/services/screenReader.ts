import { AccessibilityInfo } from 'react-native';

export interface ScreenReader {
  /** Speaks `message` after the current speech ends. */
  announceMessage(message: string): void;
  /** Reports whether a screen reader is on, now and on each change. Returns an unsubscribe function. */
  subscribe(listener: (isEnabled: boolean) => void): () => void;
}

export const deviceScreenReader: ScreenReader = {
  announceMessage: message =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  subscribe: listener => {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
};
