import { createAiClient } from '../../src/api/aiClient';
import { createAnalyticsClient } from '../../src/api/analyticsClient';
import { createApiClient } from '../../src/api/client';
import type { Services } from '../../src/services';
import { systemClock, type Clock } from '../../src/services/clock';
import { createCloudKitSyncStore } from '../../src/services/cloudKitSyncStore';
import { NEXT_FAULT_PATH, type FaultKind } from '../server/faultKinds';
import { createStandInBilling } from './billing';
import type { CloudDevice } from './cloud';
import type { StandInStore } from './standInState';

export type CloudConnection = Pick<CloudDevice, 'nativeModule' | 'signIn' | 'signOut'>;

interface StandInOptions {
  /** Origin of the development API. */
  apiOrigin: string;
  cloudDevice: CloudConnection;
  store: StandInStore;
}

/** Returns the services that every development entry point replaces, and their commands. */
export const createStandIns = ({ apiOrigin, cloudDevice, store }: StandInOptions) => {
  const apiClient = createApiClient(apiOrigin);
  const clock: Clock = {
    ...systemClock,
    getTime: () => systemClock.getTime() + store.getState().clockOffsetMs,
  };
  const { billing, commands: billingCommands } = createStandInBilling(store, clock);

  const services = {
    ai: createAiClient(apiClient),
    analytics: createAnalyticsClient(apiClient),
    billing,
    clock,
    secureStorage: { getInstallId: async () => store.getState().installId },
    syncStore: createCloudKitSyncStore(cloudDevice.nativeModule, clock),
  } satisfies Partial<Services>;

  const commands = {
    ai: {
      next: async (kind: FaultKind) => {
        await apiClient.post(NEXT_FAULT_PATH, { installId: store.getState().installId, kind });
      },
    },
    billing: billingCommands,
    clock: {
      shift: async (offsetMs: number) =>
        store.setState(state => ({ clockOffsetMs: state.clockOffsetMs + offsetMs })),
    },
    cloud: {
      signIn: async () => {
        await cloudDevice.signIn();
      },
      signOut: async () => {
        await cloudDevice.signOut();
      },
    },
  };

  return { services, commands };
};
