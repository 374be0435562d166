import { AppRegistry, TurboModuleRegistry } from 'react-native';
import { APP_CONFIG } from '../../constants/config';

jest.mock('react-native', () => ({
  AppRegistry: { registerComponent: jest.fn() },
  TurboModuleRegistry: { get: jest.fn() },
}));
jest.mock('../../../App', () => ({ App: () => null }));
jest.mock('../createDeviceServices', () => ({ createDeviceServices: () => ({}) }));

/** Evaluates index.js and returns the services that it passes to App. */
function loadEntry({ nativeModule = null, apiOrigin = APP_CONFIG.apiOrigin }) {
  TurboModuleRegistry.get.mockReturnValue(nativeModule);
  jest.isolateModules(() => {
    require('../../constants/config').APP_CONFIG.apiOrigin = apiOrigin;
    require('../../../index');
  });
  const [, getRootComponent] = AppRegistry.registerComponent.mock.lastCall;
  const Root = getRootComponent();
  return Root().props.services;
}

test('provides billing and sync where the native modules exist', () => {
  expect(loadEntry({ nativeModule: {} })).toMatchObject({
    billing: { purchase: expect.any(Function) },
    syncStore: { pull: expect.any(Function) },
  });
});

test('provides neither where the native modules are absent', () => {
  expect(loadEntry({ nativeModule: null })).toMatchObject({ billing: null, syncStore: null });
});

test('throws if apiOrigin is not HTTPS', () => {
  expect(() => loadEntry({ apiOrigin: 'http://api.example.com' })).toThrow('apiOrigin');
});
