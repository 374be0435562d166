import type { Connectivity } from '../../src/services/connectivity';
import type { CrashSource } from '../../src/services/crashSource';

export const browserConnectivity: Connectivity = {
  isOnline: () => navigator.onLine,
  subscribe: listener => {
    const subscription = new AbortController();
    window.addEventListener('online', () => listener(true), subscription);
    window.addEventListener('offline', () => listener(false), subscription);
    return () => subscription.abort();
  },
};

/** An uncaught error is fatal on a phone, so it is reported as fatal here too. */
export const browserCrashSource: CrashSource = {
  subscribe: listener => {
    const subscription = new AbortController();
    window.addEventListener('error', event => listener(event.error, true), subscription);
    return () => subscription.abort();
  },
};
