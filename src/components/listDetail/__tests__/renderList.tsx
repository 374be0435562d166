import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import { seedLibrary } from '../../../../dev/standIns/seed';
import { createTestServices } from '../../../../test/helpers/createTestServices';
import { pressButton, renderApp, typeInField } from '../../../../test/helpers/renderApp';
import * as storesModule from '../../../stores/createStores';
import { RowCell } from '../RowCell';

export const openFirstList = () => pressButton(/^List 1, /);

/** Renders the app with seeded lists, and opens "List 1", which holds "Item 1" onwards. */
export const renderList = async ({
  lists = 1,
  items = 3,
  isPro = false,
  configureServices,
} = {}) => {
  const { services, billingCommands } = createTestServices();
  if (isPro) {
    await billingCommands.grant();
  }
  await seedLibrary(services.storage, { lists, items });
  configureServices?.(services);
  const createStoresSpy = jest.spyOn(storesModule, 'createStores');
  await renderApp(services);
  const stores = createStoresSpy.mock.results.at(-1).value;
  const listId = stores.library.searchLists('List 1')[0].list.id;
  await openFirstList();
  const advanceTime = durationMs => act(async () => services.clock.advanceTime(durationMs));
  return { services, stores, listId, advanceTime };
};

const findCellIndex = element =>
  element.type === RowCell ? element.props.index : findCellIndex(element.parent);

/** Returns the items' texts from top to bottom. A recycling list's render order is arbitrary. */
export const getItemTexts = () =>
  sortBy(screen.queryAllByRole('checkbox'), [findCellIndex]).map(
    checkbox => checkbox.props.accessibilityLabel,
  );

export const getCheckbox = name => screen.getByRole('checkbox', { name });

export const submitField = async (label, text) => {
  await typeInField(label, text);
  await fireEventAsync(screen.getByLabelText(label), 'submitEditing');
};

export const chooseMenuOption = async name => {
  await pressButton('List menu');
  await pressButton(name);
};
