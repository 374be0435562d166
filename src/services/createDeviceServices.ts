import type { Services } from '.';
import { appLifecycle } from './appLifecycle';
import { systemClock } from './clock';
import { createConnectivity } from './connectivity';
import { createCrashSource } from './crashSource';
import { createDeviceFiles } from './deviceFiles';
import { deviceHaptics } from './haptics';
import { uuidGenerator } from './idGenerator';
import { deviceScreenReader } from './screenReader';
import { createSecureStorage } from './secureStorage';
import { createDeviceStorage } from './storage';
import { systemAppearance } from './systemAppearance';

/** Determines the database's path on disk. Changing it orphans every user's lists. */
const DATABASE_NAME = 'listwren';

type DeviceServices = Omit<Services, 'ai' | 'analytics' | 'billing' | 'syncStore'>;

/** Creates the services that need neither the API nor an Apple account. */
export const createDeviceServices = (): DeviceServices => ({
  clock: systemClock,
  connectivity: createConnectivity(appLifecycle),
  crashSource: createCrashSource(systemClock),
  files: createDeviceFiles(),
  haptics: deviceHaptics,
  idGenerator: uuidGenerator,
  lifecycle: appLifecycle,
  screenReader: deviceScreenReader,
  secureStorage: createSecureStorage(),
  storage: createDeviceStorage(DATABASE_NAME),
  systemAppearance,
});
