import { act, renderAsync, screen } from '@testing-library/react-native';
import { App } from '../../../../App';
import { seedLibrary } from '../../../../dev/standIns/seed';
import { createTestServices } from '../../../../test/helpers/createTestServices';
import { pressButton, renderApp } from '../../../../test/helpers/renderApp';

let services;

beforeEach(async () => {
  ({ services } = createTestServices());
  await seedLibrary(services.storage, { lists: 1, items: 1 });
});

test('no screen renders before the saved theme is loaded', async () => {
  const pendingRead = {};
  const readResult = new Promise(resolve => Object.assign(pendingRead, { resolve }));
  services.storage.faults = { beforeCall: () => readResult };

  await renderAsync(<App services={services} />);
  expect(screen.queryByText('Listwren')).toBeNull();

  await act(async () => pendingRead.resolve());
  expect(await screen.findByText('Listwren')).toBeOnTheScreen();
});

test('a failed load says so, and a retry opens the lists', async () => {
  services.storage.faults = { beforeCall: () => Promise.reject(new Error('I/O error')) };
  await renderAsync(<App services={services} />);
  expect(await screen.findByText("Couldn't open your lists")).toBeOnTheScreen();

  services.storage.faults = {};
  await pressButton('Try again');

  expect(await screen.findByText('List 1')).toBeOnTheScreen();
});

test('unreadable data is reported, and the rest opens', async () => {
  services.storage.values.set('categories/0', '{"version":1,"da');

  await renderApp(services);

  expect(screen.getByText(/couldn't be read/)).toBeOnTheScreen();
  expect(screen.getByText('List 1')).toBeOnTheScreen();
});
