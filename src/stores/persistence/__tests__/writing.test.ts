import { range } from 'es-toolkit';
import { createMemoryStorage } from '../../../../dev/standIns/memoryStorage';
import { seedLibrary } from '../../../../dev/standIns/seed';
import { flushPromises, startDevice } from '../../../../test/helpers/data/TestDevice';

const MAX_TICK_BYTES = 32_000;

const setUpList = async (texts = ['Milk'], storage = createMemoryStorage()) => {
  const device = await startDevice({ isPro: true, storage });
  const listId = device.createList('Groceries', texts);
  await device.restartApp();
  device.stores.startBackgroundTasks();
  const readAfterKill = async () => {
    await flushPromises();
    device.killApp();
    await device.loadLibrary();
    return device.getItemLabels(listId);
  };
  return { device, listId, readAfterKill, persistence: device.stores.persistence };
};

test('a tick is written after the frame, not by the tap handler', async () => {
  const { device, listId, readAfterKill } = await setUpList();
  device.toggleItem(listId, 'Milk');
  device.clock.advanceTime(17);
  await flushPromises();
  expect(device.storage.writeLog).toEqual([]);
  device.clock.advanceTime(17);
  expect(await readAfterKill()).toEqual(['[x] Milk']);
});

test('a tick just before the app goes to the background is there on the next start', async () => {
  const { device, listId, readAfterKill } = await setUpList();
  device.toggleItem(listId, 'Milk');
  device.lifecycle.setForeground(false);
  expect(await readAfterKill()).toEqual(['[x] Milk']);
});

test('an edit saved in the background is written without a timer', async () => {
  const { device, listId, readAfterKill } = await setUpList();
  device.lifecycle.setForeground(false);
  await flushPromises();
  device.renameItem(listId, 'Milk', 'Oat milk');
  expect(await readAfterKill()).toEqual(['Oat milk']);
});

test('a later write never overtakes a slow one', async () => {
  const { device, listId, persistence, readAfterKill } = await setUpList();
  let finishSlowWrite;
  device.storage.faults.beforeCall = () => new Promise(resolve => (finishSlowWrite = resolve));
  device.renameItem(listId, 'Milk', 'First');
  void persistence.flushWrites();
  await flushPromises();
  device.storage.faults = {};
  device.renameItem(listId, 'First', 'Second');
  void persistence.flushWrites();
  await flushPromises();
  finishSlowWrite();
  expect(await readAfterKill()).toEqual(['Second']);
});

describe('a full disk', () => {
  const tickOnFullDisk = async () => {
    const setup = await setUpList();
    setup.device.storage.faults.isDiskFull = true;
    setup.device.toggleItem(setup.listId, 'Milk');
    return { ...setup, didWrite: await setup.persistence.flushWrites() };
  };

  test('is reported, and the tick stays on screen', async () => {
    const { device, listId, persistence, didWrite } = await tickOnFullDisk();
    expect(didWrite).toBe(false);
    expect(persistence.getState().hasWriteError).toBe(true);
    expect(device.getItemLabels(listId)).toEqual(['[x] Milk']);
  });

  test('is retried without another edit', async () => {
    const { device, persistence, readAfterKill } = await tickOnFullDisk();
    device.storage.faults = {};
    device.clock.advanceTime(2_000);
    expect(await readAfterKill()).toEqual(['[x] Milk']);
    expect(persistence.getState().hasWriteError).toBe(false);
  });
});

describe('write size', () => {
  test.each([
    ['2,000 short items', range(2_000).map(String)],
    ['200 items of 200 emoji', range(200).map(() => '🥛'.repeat(200))],
  ])('a tick writes at most 32 KB in a list of %s, beside 300 lists', async (_name, texts) => {
    const storage = createMemoryStorage();
    await seedLibrary(storage, { lists: 300, items: 1 });
    const { device, listId, persistence } = await setUpList(texts, storage);
    for (const item of device.getItems(listId).slice(0, 100)) {
      device.stores.items.toggleItem(listId, item.id);
      await persistence.flushWrites();
    }
    const byteCounts = device.storage.writeLog.map(write => write.byteCount);
    expect(byteCounts).toHaveLength(100);
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_TICK_BYTES);
  });

  test('a page that outgrows its budget through edits is split, and loses nothing', async () => {
    const texts = range(50).map(String);
    const { device, listId, persistence, readAfterKill } = await setUpList(texts);
    const lengthenText = text => text + '🥛'.repeat(190);
    for (const text of texts) {
      device.renameItem(listId, text, lengthenText(text));
      await persistence.flushWrites();
    }
    const pageSizes = [...device.storage.values.values()].map(value => Buffer.byteLength(value));
    expect(Math.max(...pageSizes)).toBeLessThan(MAX_TICK_BYTES / 2);
    expect(await readAfterKill()).toEqual(texts.map(lengthenText));
  });

  test('pasting 500 lines is one write', async () => {
    const { device, listId, persistence } = await setUpList();
    const lines = range(500).map(index => ({ text: `Line ${index}`, done: false }));
    device.stores.items.addItems(listId, lines);
    await persistence.flushWrites();
    expect(device.storage.writeLog).toHaveLength(1);
  });
});
