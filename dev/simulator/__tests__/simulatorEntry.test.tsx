import { renderAsync, screen } from '@testing-library/react-native';
import { AppRegistry, DevSettings } from 'react-native';
import { createSimulatorServices } from '../createSimulatorServices';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: require('es-toolkit').memoize(() =>
    require('../../standIns/memoryStorage').createMemoryStorage(),
  ),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-documents/picker', () => ({}));
jest.mock('react-native-fs', () => ({ unlink: jest.fn() }));
jest.mock('react-native-haptic-feedback', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({ password: '11111111-1111-4111-9111-111111111111' }),
}));
jest.mock('react-native/Libraries/Utilities/DevSettings', () => ({
  default: { addMenuItem: jest.fn() },
}));
jest.mock('react-native-share', () => ({}));
jest.mock('../../../src/api/client', () => ({ createApiClient: () => ({ post: jest.fn() }) }));
jest.useFakeTimers();

test('opens Home', async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const Root = registerComponent.mock.lastCall[1]();
  await renderAsync(<Root />);
  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('keeps Pro granted from the Dev Menu after a restart', async () => {
  await createSimulatorServices();
  const menuItems = Object.fromEntries(DevSettings.addMenuItem.mock.calls);
  await menuItems['Pro: grant']();

  const { billing } = await createSimulatorServices();

  expect((await billing.getEntitlement()).isPro).toBe(true);
});
