import { range } from 'es-toolkit';
import { startDevice } from '../../../../test/helpers/data/TestDevice';
import { readFixture } from '../../../domain/import/__tests__/support';
import { DEFAULT_SETTINGS } from '../../../domain/settings';
import {
  createPickedFile,
  createTextFile,
  exportAsPickedFile,
  importFiles,
  previewFiles,
} from './support';

const FIXTURE = createPickedFile('backup.json', readFixture('backup-v1.json'));

let device;

beforeEach(async () => {
  device = await startDevice({ isPro: true });
});

test('a version 1 backup opens with all its records', async () => {
  const { categories, checklists, items } = JSON.parse(await FIXTURE.readText());

  await importFiles(device, [FIXTURE]);
  await device.restartApp();

  expect(device.getRecords()).toMatchObject({ categories, checklists });
  expect(checklists.flatMap(list => device.getItems(list.id))).toEqual(items);
});

test('a second import has nothing to change', async () => {
  await importFiles(device, [FIXTURE]);

  expect(await previewFiles(device, [FIXTURE])).toEqual({
    records: { categories: [], checklists: [], items: [] },
    previews: [],
    settingsPatch: {},
    skippedFiles: [],
    unchangedListCount: 2,
  });
});

test('picking both files of one export imports each list once', async () => {
  await importFiles(device, [FIXTURE]);
  const textFile = await exportAsPickedFile(device, 'text');

  const plan = await previewFiles(await startDevice(), [
    textFile,
    await exportAsPickedFile(device),
  ]);

  expect(plan.previews).toHaveLength(2);
  expect(plan.skippedFiles).toEqual([{ fileName: textFile.name, reason: 'coveredByBackup' }]);
});

test('a text file with an item that the picked backup lacks is not skipped', async () => {
  await importFiles(device, [FIXTURE]);
  const exportedText = await (await exportAsPickedFile(device, 'text')).readText();
  const editedFile = createPickedFile('edited.txt', `${exportedText}[ ] One more\n`);

  const plan = await previewFiles(await startDevice(), [editedFile, FIXTURE]);

  expect(plan.skippedFiles).toEqual([]);
});

test('an undone import can be repeated', async () => {
  (await importFiles(device, [FIXTURE])).undo();

  await importFiles(device, [FIXTURE]);

  const { categories, checklists, items } = device.getRecords();
  expect([...categories, ...checklists, ...items].filter(record => !record.deletedAt)).toHaveLength(
    6,
  );
});

describe('after a backup was made', () => {
  let listId;
  let backup;

  beforeEach(async () => {
    listId = device.createList('Trip', ['Tent', 'Stove']);
    backup = await exportAsPickedFile(device);
    device.clock.advanceTime(1000);
  });

  test('a deleted list is previewed as restored, with its items', async () => {
    device.stores.lists.deleteList(listId);

    const { previews } = await previewFiles(device, [backup]);

    expect(previews).toMatchObject([
      { change: 'restored', items: [{ text: 'Tent' }, { text: 'Stove' }] },
    ]);
  });

  test('a deleted list comes back', async () => {
    device.stores.lists.deleteList(listId);

    await importFiles(device, [backup]);

    expect(device.getActiveTitles()).toEqual(['Trip']);
  });

  test('newer edits are kept', async () => {
    device.renameItem(listId, 'Tent', 'Tarp');
    device.deleteItem(listId, 'Stove');

    await importFiles(device, [backup]);

    expect(device.getItemLabels(listId)).toEqual(['Tarp']);
  });

  test('of two backups picked together, the newer record wins', async () => {
    device.toggleItem(listId, 'Tent');
    const target = await startDevice();

    await importFiles(target, [await exportAsPickedFile(device), backup]);

    expect(target.getItemLabels(listId)).toEqual(['[x] Tent', 'Stove']);
  });

  test('a list with a newer item in the backup is previewed as updated', async () => {
    const target = await startDevice();
    await importFiles(target, [backup]);
    device.toggleItem(listId, 'Tent');

    const { previews } = await previewFiles(target, [await exportAsPickedFile(device)]);

    expect(previews).toMatchObject([{ title: 'Trip', change: 'updated' }]);
  });
});

describe("a free user's backup", () => {
  let freeDevice;
  let longListId;
  let backup;

  beforeEach(async () => {
    range(5).forEach(index => device.createList(`List ${index}`));
    longListId = device.createList('Long', range(31).map(String));
    backup = await exportAsPickedFile(device);
    freeDevice = await startDevice();
    freeDevice.stores.library.commitRecords({
      checklists: [{ ...device.getRecords().checklists[0], id: 'own', title: 'Own' }],
    });
  });

  test('archives the lists past the limit', async () => {
    await importFiles(freeDevice, [backup]);

    const archivedLists = freeDevice
      .getRecords()
      .checklists.filter(list => list.status === 'archived');
    expect(archivedLists.map(list => list.title)).toEqual(['List 1', 'List 0']);
  });

  test('keeps a long list whole, without room to grow', async () => {
    await importFiles(freeDevice, [backup]);

    expect(freeDevice.addItem(longListId, 'More').blockedBy).toBe('items');
    expect(freeDevice.getItems(longListId)).toHaveLength(31);
  });

  test('is previewed with both limits marked', async () => {
    const { previews } = await previewFiles(freeDevice, [backup]);

    expect(previews.flatMap(preview => preview.warnings.map(warning => warning.code))).toEqual([
      'cannotGrow',
      'archivedByLimit',
      'archivedByLimit',
    ]);
  });

  test('changes nothing the second time', async () => {
    await importFiles(freeDevice, [backup]);

    expect((await previewFiles(freeDevice, [backup])).previews).toEqual([]);
  });

  test('shares the list limit with the other picked files', async () => {
    expect(await importFiles(freeDevice, [createTextFile('Shop', 1), backup])).toEqual({
      isBlocked: true,
    });
  });
});

describe('settings', () => {
  const getSettings = () => device.stores.settings.getState();

  test('an app without lists takes the appearance from the backup', async () => {
    await importFiles(device, [FIXTURE]);

    expect(getSettings()).toMatchObject({
      themeColor: '#0F766E',
      appearance: 'dark',
      defaultStyle: 'compact',
    });
  });

  test('they are stored in the same write as the records', async () => {
    await device.stores.persistence.flushWrites();
    const writeCount = device.storage.writeLog.length;

    await importFiles(device, [FIXTURE]);

    expect(device.storage.writeLog).toHaveLength(writeCount + 1);
  });

  test('analytics and sync are never turned on', async () => {
    device.stores.settings.updateState({ analyticsOn: false });

    await importFiles(device, [FIXTURE]);

    expect(getSettings()).toMatchObject({
      analyticsOn: false,
      syncEnabled: false,
      lastSyncAt: null,
    });
  });

  test('an analytics opt-out is restored', async () => {
    device.createList('Trip');
    device.stores.settings.updateState({ analyticsOn: false });
    const target = await startDevice();

    await importFiles(target, [await exportAsPickedFile(device)]);

    expect(target.stores.settings.getState().analyticsOn).toBe(false);
  });

  test('an app with lists keeps its own', async () => {
    device.createList('Trip');

    await importFiles(device, [FIXTURE]);

    expect(getSettings()).toEqual(DEFAULT_SETTINGS);
  });

  test('Undo reverts them', async () => {
    (await importFiles(device, [FIXTURE])).undo();

    expect(getSettings()).toEqual(DEFAULT_SETTINGS);
  });
});
