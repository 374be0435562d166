import assert from 'node:assert/strict';
import { millisecondsInDay } from 'date-fns/constants';
import { isEqual, noop, range } from 'es-toolkit';
import fc from 'fast-check';
import type { MemoryStorage } from '../../dev/standIns/memoryStorage';
import type { Undo } from '../../src/stores/types';
import { flushPromises, startDevice, type TestDevice } from '../helpers/data/TestDevice';
import { assertProgressMatchesItems } from './assertProgressMatchesItems';
import { selectByIndex } from './selectByIndex';
import type { Generated } from './syncHistory';

/** Long enough for the write delay, and for the retry of a failed write. */
const WRITE_TIMEOUT_MS = 5_000;

/** About 800 bytes an item, so that one paste fills more than a page. */
const LONG_ITEMS = range(20).map(index => ({ text: '長'.repeat(200), done: index % 2 === 0 }));

const readFault = fc.record({
  kind: fc.constantFrom('none', 'slow', 'rejected', 'missingValue', 'truncatedValue'),
  /** The index of the call, or of the value, that the fault hits. */
  index: fc.nat(7),
});

const step = fc.record({
  action: fc.constantFrom(
    'createList',
    'pasteItems',
    'toggleItem',
    'reorderItem',
    'deleteItem',
    'moveItem',
    'uncheckAllItems',
    'clearCompletedItems',
    'sortItemsAlphabetically',
    'duplicateList',
    'deleteList',
    'changeSettings',
    'undo',
    'purge',
  ),
  listIndex: fc.nat(3),
  itemIndex: fc.nat(40),
  write: fc.constantFrom('completes', 'pending', 'diskFull', 'killedBefore', 'killedAfter'),
  /** Applies to the load that follows a kill. */
  readFault,
});

type Step = Generated<typeof step>;

const performAction = async (
  device: TestDevice,
  { action, listIndex, itemIndex }: Step,
  lastUndo: Undo | void,
): Promise<Undo | void> => {
  const { lists, items, settings } = device.stores;
  const { checklists } = device.getRecords();
  const listId = selectByIndex(checklists, listIndex)?.id;
  const otherListId = selectByIndex(checklists, listIndex + 1)?.id;
  if (action === 'createList' || !listId || !otherListId) {
    device.createList('List', ['B', 'A']);
    return;
  }
  const itemId = selectByIndex(device.getItems(listId), itemIndex)?.id;
  if (action === 'pasteItems' || !itemId) {
    return items.addItems(listId, LONG_ITEMS).undo;
  }
  switch (action) {
    case 'toggleItem':
    case 'deleteItem':
      return items[action](listId, itemId);
    case 'uncheckAllItems':
    case 'clearCompletedItems':
    case 'sortItemsAlphabetically':
      return items[action](listId);
    case 'reorderItem':
      return items.reorderItem(listId, itemId, null);
    case 'deleteList':
      return lists.deleteList(listId);
    case 'changeSettings':
      return settings.updateState({ analyticsOn: !settings.getState().analyticsOn });
    case 'undo':
      return lastUndo?.();
    case 'moveItem':
      await items.moveItemToList(listId, itemId, otherListId);
      return;
    case 'duplicateList':
      await lists.duplicateList(listId);
      return;
    case 'purge':
      device.clock.shiftTime(31 * millisecondsInDay);
      return device.runBackgroundTasks();
  }
};

const takeSnapshot = (device: TestDevice) => ({
  records: device.getRecords(),
  settings: device.stores.settings.getState(),
  isPro: device.stores.entitlement.getState().isPro,
});

const waitForWrites = async (device: TestDevice) => {
  device.clock.advanceTime(WRITE_TIMEOUT_MS);
  await flushPromises();
};

/** Lets `writeCount` writes complete. Every later call hangs, as it does in a killed process. */
const killAfterWrites = (storage: MemoryStorage, writeCount: number) => {
  const lastWriteCount = storage.writeLog.length + writeCount;
  storage.faults.beforeCall = () =>
    storage.writeLog.length < lastWriteCount ? undefined : new Promise(noop);
};

const injectReadFault = (storage: MemoryStorage, { kind, index }: Step['readFault']) => {
  let callIndex = -1;
  let valueIndex = -1;
  storage.faults = {
    beforeCall: async () => {
      callIndex += 1;
      if (kind === 'rejected' && callIndex === index) {
        throw new Error('disk I/O error');
      }
      if (kind === 'slow') {
        await flushPromises();
      }
    },
    transformRead: (_key, value) => {
      valueIndex += 1;
      if (kind === 'missingValue' && valueIndex === index) {
        return null;
      }
      return kind === 'truncatedValue' && valueIndex === index ? value.slice(0, -9) : value;
    },
  };
};

/** Runs an app whose load meets `fault` while the entitlement is updated. */
const runFaultyLoad = async (device: TestDevice, fault: Step['readFault']) => {
  device.killApp();
  injectReadFault(device.storage, fault);
  const loading = device.loadLibrary().catch(noop);
  const lastVerifiedAt = new Date(device.clock.getTime()).toISOString();
  device.stores.entitlement.updateState({ isPro: true, lastVerifiedAt });
  await waitForWrites(device);
  await loading;
  await waitForWrites(device);
};

const assertStateAfterKill = async (device: TestDevice, expectedSnapshot: unknown) => {
  device.killApp();
  await device.stores.loadData();
  const storedProgress = device.stores.library.getState().progressByListId;
  await device.stores.library.loadAllItems();
  assert.ok(isEqual(takeSnapshot(device), expectedSnapshot), 'The stored state is wrong.');
  assert.equal(device.stores.persistence.getState().unreadableData, null);
  assertProgressMatchesItems(device, storedProgress);
};

const checkHistory = async (steps: Step[]) => {
  const device = await startDevice({ isPro: true });
  await waitForWrites(device);
  let storedSnapshot = takeSnapshot(device);
  let lastUndo: Undo | void = noop;

  for (const currentStep of steps) {
    const { write } = currentStep;
    lastUndo = await performAction(device, currentStep, lastUndo);
    const snapshot = takeSnapshot(device);
    if (write === 'pending') {
      continue;
    }
    const isKilled = write === 'killedBefore' || write === 'killedAfter';
    device.storage.faults = { isDiskFull: write === 'diskFull' };
    if (isKilled) {
      killAfterWrites(device.storage, write === 'killedBefore' ? 0 : 1);
    }
    await waitForWrites(device);

    if (write === 'completes' || write === 'killedAfter') {
      storedSnapshot = snapshot;
    }
    const { hasWriteError } = device.stores.persistence.getState();
    if (isKilled) {
      lastUndo = undefined;
      await runFaultyLoad(device, currentStep.readFault);
      await assertStateAfterKill(device, storedSnapshot);
    } else if (write === 'diskFull') {
      assert.ok(hasWriteError || isEqual(snapshot, storedSnapshot), 'A failed write is not shown.');
    } else {
      assert.ok(!hasWriteError, 'The write error is still shown after a successful write.');
    }
  }

  // No timer fires from here on: going to the background alone must store what is pending.
  device.storage.faults = {};
  device.stores.startBackgroundTasks();
  device.lifecycle.setForeground(false);
  await flushPromises();
  await assertStateAfterKill(device, takeSnapshot(device));
};

export const storageProperty = fc.asyncProperty(
  fc.array(step, { minLength: 1, maxLength: 16, size: 'max' }),
  checkHistory,
);
