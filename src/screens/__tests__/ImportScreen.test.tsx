import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, renderApp } from '../../../test/helpers/renderApp';
import { createPickedFile, createTextFile } from '../../stores/transfer/__tests__/support';

let services;

beforeEach(async () => {
  ({ services } = createTestServices());
  await renderApp(services);
  await pressButton('Settings');
  await pressButton('Import');
});

const chooseFiles = async (files, buttonName = 'Choose files') => {
  services.files.pickFiles.mockResolvedValue(files);
  await pressButton(buttonName);
};

/** Picks a file whose read stays pending. Returns the function that completes the read. */
const chooseSlowFile = async () => {
  let resolveRead;
  const readText = () => new Promise(resolve => (resolveRead = resolve));
  await chooseFiles([{ name: 'Slow.txt', sizeBytes: 4, readText }]);
  return () => act(async () => resolveRead('Milk'));
};

test('cancelling the picker keeps the current preview', async () => {
  await chooseFiles([createTextFile('Shop', 2)]);

  await chooseFiles([], 'Choose other files');

  expect(screen.getByText('1 list · 2 items')).toBeOnTheScreen();
});

test('choosing other files replaces the preview', async () => {
  await chooseFiles([createTextFile('Shop', 2)]);

  await chooseFiles([createTextFile('Trip', 3)], 'Choose other files');

  expect(await screen.findByText('1 list · 3 items')).toBeOnTheScreen();
});

test('a picker failure is reported', async () => {
  services.files.pickFiles.mockRejectedValue(new Error('No provider'));

  await pressButton('Choose files');

  expect(await screen.findByText("Couldn't open your files. Try again.")).toBeOnTheScreen();
});

test('progress is shown while files are read', async () => {
  await chooseSlowFile();

  expect(screen.getByLabelText('Reading your files')).toHaveProp('role', 'progressbar');
});

test('Cancel leaves the progress step without waiting for the read', async () => {
  await chooseSlowFile();

  await pressButton('Cancel');

  expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
});

test('a cancelled read that ends later shows no preview', async () => {
  const completeRead = await chooseSlowFile();
  await pressButton('Cancel');

  await completeRead();

  expect(screen.getByRole('button', { name: 'Choose files' })).toBeOnTheScreen();
});

test('the preview says that text is shortened', async () => {
  await chooseFiles([createPickedFile('Shop.txt', 'a'.repeat(201))]);

  expect(await screen.findByText('1 item is shortened to 200 characters')).toBeOnTheScreen();
});

test('a refused file shows its cause and cannot be imported', async () => {
  await chooseFiles([{ ...createTextFile('Large', 1), sizeBytes: 60_000_000 }]);

  expect(await screen.findByText('This file is over 50 MB.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import/ })).toBeNull();
});

test('a free user can import only what fits', async () => {
  await chooseFiles([createTextFile('Long', 31)]);

  await pressButton('Import only what fits');

  expect(await screen.findByText('0/30')).toBeOnTheScreen();
});

test('a full disk during an import is reported', async () => {
  await chooseFiles([createTextFile('Shop', 2)]);
  services.storage.faults = { isDiskFull: true };

  await pressButton('Import 1 list');

  expect(await screen.findByText(/Couldn't save your latest changes/)).toBeOnTheScreen();
});

test('Undo in the toast removes the imported lists from Home', async () => {
  await chooseFiles([createTextFile('Shop', 2), createTextFile('Trip', 2)]);
  await pressButton('Import 2 lists');

  await pressButton('Undo');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});
