import type { AiClient } from '../api/aiClient';
import type { AnalyticsClient } from '../api/analyticsClient';
import type { AppLifecycle } from './appLifecycle';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashSource } from './crashSource';
import type { Files } from './files';
import type { Haptics } from './haptics';
import type { IdGenerator } from './idGenerator';
import type { ScreenReader } from './screenReader';
import type { SecureStorage } from './secureStorage';
import type { KeyValueStorage } from './storage';
import type { SyncStore } from './syncStore';
import type { SystemAppearance } from './systemAppearance';

/** Every external dependency of the app. The entry point injects the implementations. */
export interface Services {
  ai: AiClient;
  analytics: AnalyticsClient;
  /** Null on platforms without the App Store. */
  billing: Billing | null;
  clock: Clock;
  connectivity: Connectivity;
  crashSource: CrashSource;
  files: Files;
  haptics: Haptics;
  idGenerator: IdGenerator;
  lifecycle: AppLifecycle;
  screenReader: ScreenReader;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  /** Null on platforms without iCloud. */
  syncStore: SyncStore | null;
  systemAppearance: SystemAppearance;
}
