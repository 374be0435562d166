import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { seedLibrary } from '../../../dev/standIns/seed';
import { createTestServices } from '../../../test/helpers/createTestServices';
import { pressButton, renderApp, typeInField } from '../../../test/helpers/renderApp';

const renderHome = async size => {
  const environment = createTestServices();
  await seedLibrary(environment.services.storage, size);
  await renderApp(environment.services);
  return environment;
};

const renameList = async (title, newTitle) => {
  await pressButton(`List menu for ${title}`);
  await pressButton('Rename');
  await typeInField('Title', newTitle);
  await pressButton('Save');
};

test('a list without items shows 0/0 and no bar', async () => {
  await renderHome({ lists: 1, items: 0 });

  expect(screen.getByText('0/0')).toBeOnTheScreen();
  expect(screen.queryByLabelText('0 of 0 done')).toBeNull();
});

test('only a window of 1,000 lists is mounted', async () => {
  await renderHome({ lists: 1000, items: 0 });

  expect(screen.getAllByText(/^List \d+$/).length).toBeLessThan(30);
});

test('a long press opens the card menu', async () => {
  await renderHome({ lists: 1, items: 0 });

  await fireEventAsync(screen.getByText('List 1'), 'longPress');

  for (const name of ['Duplicate', 'Rename', 'Move to category', 'Archive', 'Delete']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
});

test('creating a list clears the search that would hide it', async () => {
  await renderHome({ lists: 1, items: 0 });
  await typeInField('Search lists and items', 'zebra');

  await pressButton('Create');
  await pressButton('New list');
  await typeInField('Title', 'Trip');
  await pressButton('Save');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'List menu for Trip' })).toBeOnTheScreen();
});

test('with every list archived, the empty state leads to the archive', async () => {
  await renderHome({ lists: 1, items: 0 });
  await pressButton('List menu for List 1');
  await pressButton('Archive');

  await pressButton('See archived lists');

  expect(await screen.findByRole('heading', { name: 'Archived' })).toBeOnTheScreen();
});

test('a right-to-left title aligns to the right', async () => {
  await renderHome({ lists: 1, items: 0 });

  await renameList('List 1', 'קניות');

  expect(await screen.findByText('קניות')).toHaveStyle({ textAlign: 'right' });
});

test('a title with template syntax appears verbatim in a toast', async () => {
  const title = '{{title}} $t(common.save) $& <b>';
  await renderHome({ lists: 1, items: 0 });
  await renameList('List 1', title);

  await pressButton(`List menu for ${title}`);
  await pressButton('Delete');

  expect(await screen.findByText(`Deleted “${title}”`)).toBeOnTheScreen();
});

test('a screen reader is told that a deletion can be undone', async () => {
  const { services } = await renderHome({ lists: 1, items: 0 });

  await pressButton('List menu for List 1');
  await pressButton('Delete');

  expect(services.screenReader.announceMessage).toHaveBeenLastCalledWith(
    'Deleted “List 1”. Undo is available.',
  );
});

test('dismissing the rename sheet with typed text asks first and keeps the text', async () => {
  await renderHome({ lists: 1, items: 0 });
  await pressButton('List menu for List 1');
  await pressButton('Rename');
  await typeInField('Title', 'Trip');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Trip');
});

test('a toast reports that sync stopped because iCloud was signed out', async () => {
  const { services, cloud, billingCommands } = await renderHome({ lists: 1, items: 0 });
  await act(billingCommands.grant);
  await pressButton('Settings');
  await fireEventAsync.press(screen.getByRole('switch', { name: 'Cloud sync' }));
  await screen.findByText('Last synced just now');
  await pressButton('Back');

  cloud.connectDevice('a').signOut();
  await act(async () => {
    services.lifecycle.setForeground(false);
    services.lifecycle.setForeground(true);
  });

  expect(await screen.findByText('Sign in to iCloud in system settings')).toBeOnTheScreen();
});
