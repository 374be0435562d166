import { z } from 'zod';
import type { Services } from '../services';
import { createGenerator } from './ai/createGenerator';
import { createQuotaStore } from './ai/createQuotaStore';
import { createAnalytics } from './analytics/createAnalytics';
import { createDataStores } from './createDataStores';
import { createDeferredView } from './library/createDeferredView';
import { createSubscriptionStore } from './subscription/createSubscriptionStore';

/** The text left in each list's add field. */
const itemDraftsSchema = z.object({ textByListId: z.record(z.string(), z.string()) });

/** Builds every store from the injected services. Has no side effects until `loadData`. */
export const createStores = (services: Services) => {
  const dataStores = createDataStores(services);
  const context = { ...services, ...dataStores };
  const aiQuota = createQuotaStore(context);
  const analytics = createAnalytics(context);
  const subscription = createSubscriptionStore(context);
  const generator = createGenerator({ ...context, aiQuota, analytics, subscription });
  const itemDrafts = dataStores.persistence.createDocumentStore('itemDrafts', itemDraftsSchema, {
    textByListId: {},
  });

  /** Call once `loadPhase` is "ready". Returns a function that stops the tasks. */
  const startBackgroundTasks = () => {
    const stopFunctions = [
      analytics.startReporting(),
      dataStores.startBackgroundTasks(),
      subscription.startRefreshing(),
    ];
    return () => stopFunctions.forEach(stop => stop());
  };

  return {
    ...dataStores,
    aiQuota,
    analytics,
    deferredLibrary: createDeferredView(dataStores.library, services.clock),
    generator,
    itemDrafts,
    subscription,
    startBackgroundTasks,
  };
};

export type Stores = ReturnType<typeof createStores>;
