import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createTestServices } from './createTestServices';
import { flushPromises } from './data/TestDevice';
import { createStores } from '../../src/stores/createStores';

/** Starts every store on test services, as the app does when it opens. */
export const startStores = async (overrides = {}) => {
  const { services, billingCommands } = createTestServices(overrides);
  const stores = createStores(services);
  await stores.loadData();
  stores.startBackgroundTasks();
  await flushPromises();

  /** Starts a second app on a copy of what has been written so far. */
  const restartStores = (nextOverrides = {}) =>
    startStores({ storage: createMemoryStorage(services.storage.values), ...nextOverrides });

  const grantPro = () => billingCommands.grant().then(flushPromises);

  return { stores, services, billingCommands, grantPro, restartStores };
};

/** Makes the next call of `mockFunction` wait. Returns the function that resolves that call. */
export const deferNextCall = mockFunction => {
  let resolveCall;
  mockFunction.mockReturnValueOnce(new Promise(resolve => (resolveCall = resolve)));
  return resolveCall;
};
