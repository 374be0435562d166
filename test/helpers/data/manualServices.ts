import { createStore } from 'zustand/vanilla';
import type { AppLifecycle } from '../../../src/services/appLifecycle';
import type { Connectivity } from '../../../src/services/connectivity';
import type { IdGenerator } from '../../../src/services/idGenerator';

export interface ManualConnectivity extends Connectivity {
  setOnline(isOnline: boolean): void;
}

export const createManualConnectivity = (): ManualConnectivity => {
  const store = createStore<boolean>(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setOnline: store.setState };
};

export interface ManualLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export const createManualLifecycle = (): ManualLifecycle => {
  const store = createStore<boolean>(() => true);
  return { subscribe: store.subscribe, setForeground: store.setState };
};

/** Returns ascending UUIDs. Generators with different `namespace` values never collide. */
export const createSequentialIdGenerator = (namespace = 0): IdGenerator => {
  const formatHex = (value: number, length: number) => value.toString(16).padStart(length, '0');
  let idCount = 0;
  return {
    createId: () => {
      idCount += 1;
      return `${formatHex(namespace, 8)}-0000-4000-8000-${formatHex(idCount, 12)}`;
    },
  };
};
