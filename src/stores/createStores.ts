import type { Services } from '../services';
import { createDataStores } from './createDataStores';
import { createSubscriptionStore } from './subscription/createSubscriptionStore';

/** Builds every store from the injected services. Has no side effects until `loadData`. */
export const createStores = (services: Services) => {
  const dataStores = createDataStores(services);
  const subscription = createSubscriptionStore({ ...services, ...dataStores });

  /** Call once `loadPhase` is "ready". Returns a function that stops the tasks. */
  const startBackgroundTasks = () => {
    const stopFunctions = [dataStores.startBackgroundTasks(), subscription.startRefreshing()];
    return () => stopFunctions.forEach(stop => stop());
  };

  return { ...dataStores, subscription, startBackgroundTasks };
};

export type Stores = ReturnType<typeof createStores>;
