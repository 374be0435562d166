import { AppState } from 'react-native';

export interface AppLifecycle {
  /** Reports each transition to or from the foreground. Returns an unsubscribe function. */
  subscribe(listener: (isForeground: boolean) => void): () => void;
}

export const appLifecycle: AppLifecycle = {
  subscribe: listener => {
    const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
};
