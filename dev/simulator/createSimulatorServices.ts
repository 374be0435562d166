import { Platform } from 'react-native';
import type { Services } from '../../src/services';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { createDeviceStorage } from '../../src/services/storage';
import { createMemoryCloud } from '../standIns/cloud';
import { createStandIns } from '../standIns/createStandIns';
import { createStandInStore } from '../standIns/standInState';
import { addDevMenuItems } from './devMenu';

/** The API of `npm run dev` on its default port. */
const API_ORIGIN = 'http://127.0.0.1:5174';

/** Returns stand-in state that is persisted, so that a subscription survives a restart. */
async function loadStandInStore(installId: string) {
  const storage = createDeviceStorage('stand-ins');
  const { state: savedJson } = await storage.getMany(['state']);
  const store = createStandInStore({ ...JSON.parse(savedJson ?? '{}'), installId });
  store.subscribe(state => storage.setMany({ state: JSON.stringify(state) }));
  return store;
}

/** Combines the real device services with stand-ins for the App Store, iCloud and the API. */
export async function createSimulatorServices(): Promise<Services> {
  const deviceServices = createDeviceServices();
  const standIns = createStandIns({
    apiOrigin: API_ORIGIN,
    cloudDevice: createMemoryCloud().connectDevice('simulator'),
    store: await loadStandInStore(await deviceServices.secureStorage.getInstallId()),
  });
  addDevMenuItems(standIns.commands);

  const services = { ...deviceServices, ...standIns.services };
  return Platform.OS === 'ios' ? services : { ...services, billing: null, syncStore: null };
}
