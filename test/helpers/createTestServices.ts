import { createStandInBilling } from '../../dev/standIns/billing';
import { createMemoryCloud } from '../../dev/standIns/cloud';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createStandInStore } from '../../dev/standIns/standInState';
import { createCloudKitSyncStore } from '../../src/services/cloudKitSyncStore';
import { createManualClock } from './data/manualClock';
import {
  createManualConnectivity,
  createManualLifecycle,
  createSequentialIdGenerator,
} from './data/manualServices';

/** Returns a complete set of services with no I/O, and the controls of the stand-ins behind them. */
export const createTestServices = (overrides = {}) => {
  const clock = createManualClock();
  const standInStore = createStandInStore();
  const { billing, commands: billingCommands } = createStandInBilling(standInStore, clock);
  const cloud = createMemoryCloud();

  const services = {
    ai: {
      generateChecklist: jest.fn().mockResolvedValue({ error: null }),
      fetchQuota: jest.fn().mockRejectedValue(new Error('No server.')),
    },
    analytics: { sendEvents: jest.fn().mockResolvedValue() },
    billing,
    clock,
    connectivity: createManualConnectivity(),
    crashSource: { subscribe: jest.fn(() => () => {}) },
    files: {
      shareFiles: jest.fn().mockResolvedValue('shared'),
      pickFiles: jest.fn().mockResolvedValue([]),
    },
    haptics: { triggerFeedback: jest.fn() },
    idGenerator: createSequentialIdGenerator(),
    lifecycle: createManualLifecycle(),
    screenReader: { announceMessage: jest.fn(), subscribe: jest.fn(() => () => {}) },
    secureStorage: { getInstallId: async () => standInStore.getState().installId },
    storage: createMemoryStorage(),
    syncStore: createCloudKitSyncStore(cloud.connectDevice('a').nativeModule, clock),
    systemAppearance: { setAppearance: jest.fn() },
    ...overrides,
  };
  return { services, billingCommands, cloud };
};
