import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createSecureStorage } from '../secureStorage';

jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

beforeEach(() => {
  const keychainItems = new Map();
  getGenericPassword.mockReset().mockImplementation(async ({ service }) => {
    return keychainItems.get(service) ?? false;
  });
  setGenericPassword.mockReset().mockImplementation(async (username, password, { service }) => {
    keychainItems.set(service, { username, password });
    return { service };
  });
});

afterEach(() => jest.restoreAllMocks());

test('derives the installId from the secure random source', async () => {
  jest.spyOn(crypto, 'getRandomValues').mockImplementation(bytes => bytes.fill(0x11));
  expect(await createSecureStorage().getInstallId()).toBe('11111111-1111-4111-9111-111111111111');
});

test('stores the installId for this device only', async () => {
  await createSecureStorage().getInstallId();
  expect(setGenericPassword.mock.lastCall[2]).toEqual({
    service: 'installId',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
  });
});

test('returns the same installId after a restart', async () => {
  const installId = await createSecureStorage().getInstallId();
  expect(await createSecureStorage().getInstallId()).toBe(installId);
});

test('gives concurrent callers one installId', async () => {
  const { getInstallId } = createSecureStorage();
  const [first, second] = await Promise.all([getInstallId(), getInstallId()]);
  expect(second).toBe(first);
  expect(setGenericPassword).toHaveBeenCalledTimes(1);
});

test('keeps the stored installId after a failed read', async () => {
  const installId = await createSecureStorage().getInstallId();
  const { getInstallId } = createSecureStorage();
  getGenericPassword.mockRejectedValueOnce(new Error('keychain locked'));
  await expect(getInstallId()).rejects.toThrow('keychain locked');
  expect(await getInstallId()).toBe(installId);
});

test('rejects if the installId was not stored', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(createSecureStorage().getInstallId()).rejects.toThrow('did not store');
});
