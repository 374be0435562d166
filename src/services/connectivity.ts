import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { AppLifecycle } from './appLifecycle';

export interface Connectivity {
  /** False only when the device is known to have no connection. */
  isOnline(): boolean;
  /** Reports each change of `isOnline()`. Returns an unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

// iOS reports `isConnected: false`, not null, while the connection type is unknown.
const isKnownOffline = (state: NetInfoState) =>
  state.isConnected === false && state.type !== 'unknown';

/** Call once: `NetInfo.configure` drops existing NetInfo listeners. */
export function createConnectivity(lifecycle: AppLifecycle): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // The default reachability probe polls a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    const wasOnline = isOnline;
    isOnline = !isKnownOffline(state);
    if (isOnline !== wasOnline) {
      listeners.forEach(listener => listener(isOnline));
    }
  });
  // iOS does not deliver network changes to an app in the background.
  lifecycle.subscribe(isForeground => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
