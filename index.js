import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { createAiClient } from './src/api/aiClient';
import { createAnalyticsClient } from './src/api/analyticsClient';
import { createApiClient } from './src/api/client';
import { APP_CONFIG, requireHttpsOrigin } from './src/constants/config';
import { createCloudKitSyncStore } from './src/services/cloudKitSyncStore';
import { createDeviceServices } from './src/services/createDeviceServices';
import { createStoreKitBilling } from './src/services/storeKitBilling';
import NativeBilling from './src/specs/NativeBilling';
import NativeCloudStore from './src/specs/NativeCloudStore';

const apiClient = createApiClient(requireHttpsOrigin(APP_CONFIG.apiOrigin));
const deviceServices = createDeviceServices();

const services = {
  ...deviceServices,
  ai: createAiClient(apiClient),
  analytics: createAnalyticsClient(apiClient),
  // Both native modules are absent on Android.
  billing: NativeBilling ? createStoreKitBilling(NativeBilling, deviceServices) : null,
  syncStore: NativeCloudStore
    ? createCloudKitSyncStore(NativeCloudStore, deviceServices.clock)
    : null,
};

const Root = () => <App services={services} />;

AppRegistry.registerComponent(appName, () => Root);
