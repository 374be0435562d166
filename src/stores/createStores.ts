import type { Services } from '../services';
import { createDataStores } from './createDataStores';

/** Builds every store from the injected services. Has no side effects until `loadData`. */
export const createStores = (services: Services) => createDataStores(services);

export type Stores = ReturnType<typeof createStores>;
