import { noop } from 'es-toolkit';
import type { Services } from '../../src/services';
import { appLifecycle } from '../../src/services/appLifecycle';
import { uuidGenerator } from '../../src/services/idGenerator';
import { createStandIns } from '../standIns/createStandIns';
import { seedLibrary } from '../standIns/seed';
import { createStandInStore, type StandInStore } from '../standIns/standInState';
import { browserFiles } from './browserFiles';
import { browserConnectivity, browserCrashSource } from './browserEvents';
import { createPreviewStorage } from './previewStorage';
import { connectRemoteCloud, type CloudAddress } from './remoteCloud';

/** Returns stand-in state that is saved in localStorage, so that it survives a reload. */
const openStandInStore = (deviceId: string): StandInStore => {
  const storageKey = `listwren-stand-ins-${deviceId}`;
  const store = createStandInStore(JSON.parse(localStorage.getItem(storageKey) ?? '{}'));
  const saveState = () => localStorage.setItem(storageKey, JSON.stringify(store.getState()));
  saveState();
  store.subscribe(saveState);
  return store;
};

/** Builds the services and commands of one simulated device. */
export const createPreviewDevice = (address: CloudAddress) => {
  const { storage, commands: storageCommands } = createPreviewStorage(
    `listwren-${address.deviceId}`,
  );
  const standIns = createStandIns({
    apiOrigin: location.origin,
    cloudDevice: connectRemoteCloud(address),
    store: openStandInStore(address.deviceId),
  });

  const services: Services = {
    ...standIns.services,
    connectivity: browserConnectivity,
    crashSource: browserCrashSource,
    files: browserFiles,
    haptics: { triggerFeedback: noop },
    idGenerator: uuidGenerator,
    lifecycle: appLifecycle,
    screenReader: { announceMessage: noop, subscribe: () => noop },
    storage,
    systemAppearance: { setAppearance: noop },
  };

  const commands = {
    ...standIns.commands,
    storage: storageCommands,
    seed: (size: { lists: number; items: number }) => seedLibrary(storage, size),
  };

  return { services, commands };
};

export type PreviewCommands = ReturnType<typeof createPreviewDevice>['commands'];
