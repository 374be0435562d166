import { range } from 'es-toolkit';
import { startDevice } from '../../../../test/helpers/data/TestDevice';
import { createPickedFile, createTextFile, importFiles, previewFiles } from './support';

let device;

beforeEach(async () => {
  device = await startDevice();
});

const createKeepFile = (title, fields) =>
  createPickedFile(
    `${title}.json`,
    JSON.stringify({ title, listContent: [{ text: 'Milk', isChecked: false }], ...fields }),
  );

const createLabelledFile = (title, name) => createKeepFile(title, { labels: [{ name }] });

const createLists = count => range(count).forEach(index => device.createList(`List ${index}`));

test('imported lists go first, in the order of their files', async () => {
  device.createList('Existing');

  await importFiles(device, [createTextFile('One', 2), createTextFile('Two', 2)]);
  await device.restartApp();

  expect(device.getActiveTitles()).toEqual(['One', 'Two', 'Existing']);
});

test('imported lists take the default style', async () => {
  device.stores.settings.updateState({ defaultStyle: 'compact' });

  await importFiles(device, [createTextFile('One', 1)]);

  expect(device.getRecords().checklists).toMatchObject([{ style: 'compact' }]);
});

test('a preview changes nothing', async () => {
  await previewFiles(device, [createLabelledFile('One', 'Shopping')]);

  expect(device.getRecords()).toEqual({ categories: [], checklists: [], items: [] });
});

test('several files are stored in one write', async () => {
  device.setPro(true);
  await device.stores.persistence.flushWrites();
  const writeCount = device.storage.writeLog.length;

  await importFiles(device, [createTextFile('One', 1000), createLabelledFile('Two', 'Shopping')]);

  expect(device.storage.writeLog).toHaveLength(writeCount + 1);
});

test('one Undo removes every imported list and category', async () => {
  const { undo } = await importFiles(device, [
    createTextFile('One', 1),
    createLabelledFile('Two', 'Shopping'),
  ]);

  undo();

  expect(device.getActiveTitles()).toEqual([]);
  expect(device.getRecords().categories).toMatchObject([{ deletedAt: expect.any(String) }]);
});

test('a label joins the category of that name, regardless of case', async () => {
  const categoryId = device.createCategory('Été');

  await importFiles(device, [createLabelledFile('One', 'ÉTÉ')]);

  expect(device.getRecords()).toMatchObject({
    categories: [{ name: 'Été' }],
    checklists: [{ categoryId }],
  });
});

test('a label that several notes share creates one category', async () => {
  await importFiles(device, [createLabelledFile('One', 'Home'), createLabelledFile('Two', 'home')]);

  expect(device.getRecords().categories).toMatchObject([{ name: 'Home' }]);
});

test('the preview warns of a title that is already in use', async () => {
  device.createList('shop');

  const { previews } = await previewFiles(device, [createTextFile('Shop', 1)]);

  expect(previews[0].warnings).toEqual([{ code: 'duplicateTitle', count: 1 }]);
});

describe('a free user with room for two lists', () => {
  const files = [
    createTextFile('Full', 30),
    createTextFile('Long', 32),
    createLabelledFile('Extra', 'Home'),
  ];

  beforeEach(() => createLists(3));

  test('sees what exceeds each limit', async () => {
    const { previews } = await previewFiles(device, files);

    expect(previews.map(preview => preview.warnings)).toEqual([
      [],
      [{ code: 'overItemLimit', count: 2 }],
      [{ code: 'overListLimit', count: 1 }],
    ]);
  });

  test('is blocked from importing everything', async () => {
    const recordsBefore = device.getRecords();

    expect(await importFiles(device, files)).toEqual({ isBlocked: true });
    expect(device.getRecords()).toEqual(recordsBefore);
  });

  test('can import only what fits', async () => {
    const { listCount } = await importFiles(device, files, 'withinLimits');

    expect(listCount).toBe(2);
    expect(device.getRecords().items).toHaveLength(60);
  });

  test('gets no category for a list that is omitted', async () => {
    await importFiles(device, files, 'withinLimits');

    expect(device.getRecords().categories).toEqual([]);
  });
});

test('an archived note needs no room under the list limit', async () => {
  createLists(5);

  await importFiles(device, [createKeepFile('Old', { isArchived: true })]);

  expect(device.getRecords().checklists[0]).toMatchObject({ title: 'Old', status: 'archived' });
});
