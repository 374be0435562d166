import { act, screen } from '@testing-library/react-native';
import { seedLibrary } from '../../../dev/standIns/seed';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, pressControl, renderApp } from '../../../test/helpers/renderApp';

const openSettingsAsPro = async (itemCount = 1) => {
  const environment = createTestServices();
  await seedLibrary(environment.services.storage, { lists: 1, items: itemCount });
  await environment.billingCommands.grant();
  await renderApp(environment.services);
  await pressButton('Settings');
  return { ...environment, cloudDevice: environment.cloud.connectDevice('a') };
};

const toggleSync = () => pressControl('switch', 'Cloud sync');

const enableSync = async () => {
  await toggleSync();
  await screen.findByText('Last synced just now');
};

test('the time of the last sync ages while Settings is open', async () => {
  const { services } = await openSettingsAsPro();
  await enableSync();

  await act(async () => {
    services.clock.shiftTime(105_000);
    services.clock.advanceTime(15_000);
  });

  expect(screen.getByText('Last synced 2 minutes ago')).toBeOnTheScreen();
});

test('a long run shows its progress', async () => {
  const { cloudDevice } = await openSettingsAsPro(499);
  cloudDevice.faults.beforeRequest = () =>
    cloudDevice.sentRecordCount > 200 ? new Promise(() => {}) : undefined;

  await toggleSync();

  expect(await screen.findByText(/^Syncing… [1-9]\d* of 500 sent$/)).toBeOnTheScreen();
});

test('a full iCloud is reported', async () => {
  const { cloud } = await openSettingsAsPro();
  cloud.getAccount().isFull = true;

  await toggleSync();

  expect(await screen.findByText(/Your iCloud is full/)).toBeOnTheScreen();
});

test('a failed run is reported', async () => {
  const { cloudDevice } = await openSettingsAsPro();
  await enableSync();
  cloudDevice.faults.beforeRequest = () => ({ code: 'internalError' });

  await pressButton('Sync now');

  expect(await screen.findByText(/Couldn't sync/)).toBeOnTheScreen();
});

test('a lapse pauses sync', async () => {
  const { billingCommands } = await openSettingsAsPro();
  await enableSync();

  await act(billingCommands.lapse);

  expect(await screen.findByText('Sync is paused until you renew Pro')).toBeOnTheScreen();
});

test('another iCloud account receives the lists only after confirmation', async () => {
  const { cloud, cloudDevice } = await openSettingsAsPro();
  await enableSync();
  cloudDevice.signIn('other');

  await pressButton('Sync now');
  await screen.findByText(/a different iCloud account/);
  expect(cloud.getAccount('other').zone).toBeNull();

  await pressButton('Upload my lists to this iCloud');
  await screen.findByText('Last synced just now');
  expect(cloud.getAccount('other').zone).not.toBeNull();
});

test('system sheets follow the appearance setting', async () => {
  const { services } = await openSettingsAsPro();

  await pressControl('radio', 'Dark');

  expect(services.systemAppearance.setAppearance).toHaveBeenLastCalledWith('dark');
});

test('a platform without iCloud says where sync is available', async () => {
  await renderApp(createTestServices({ billing: null, syncStore: null }).services);

  await pressButton('Settings');

  expect(screen.getByText('iCloud sync is available on iPhone and iPad')).toBeOnTheScreen();
});
