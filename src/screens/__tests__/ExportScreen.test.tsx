import { act, screen } from '@testing-library/react-native';
import { seedLibrary } from '../../../dev/standIns/seed';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, pressControl, renderApp } from '../../../test/helpers/renderApp';

let services;
let billingCommands;

beforeEach(async () => {
  ({ services, billingCommands } = createTestServices());
  await seedLibrary(services.storage, { lists: 2, items: 3 });
  await billingCommands.grant();
  await renderApp(services);
  await pressButton('Settings');
  await pressButton('Export all');
});

const getSharedTypes = () =>
  services.files.shareFiles.mock.calls.flat(2).map(file => file.mimeType);

test('the chosen format is shared alone', async () => {
  await pressControl('radio', 'Plain text');
  await pressButton('Export');

  expect(getSharedTypes()).toEqual(['text/plain']);
});

test('cancelling the share sheet shows no message', async () => {
  services.files.shareFiles.mockResolvedValue('cancelled');

  await pressButton('Export');

  expect(services.files.shareFiles).toHaveBeenCalled();
  expect(screen.queryByText(/exported/i)).toBeNull();
});

test('a failed write is reported', async () => {
  services.files.shareFiles.mockRejectedValue(new Error('EIO'));

  await pressButton('Export');

  expect(await screen.findByText(/Couldn't write the files/)).toBeOnTheScreen();
});

test('a full disk is reported', async () => {
  services.files.shareFiles.mockResolvedValue('insufficientSpace');

  await pressButton('Export');

  expect(await screen.findByText(/isn't enough space/)).toBeOnTheScreen();
});

test('a lapse while the screen is open leads to the Paywall', async () => {
  await act(() => billingCommands.lapse());

  await pressButton('Export');

  expect(await screen.findByText('Take your lists anywhere')).toBeOnTheScreen();
  expect(getSharedTypes()).toEqual([]);
});
