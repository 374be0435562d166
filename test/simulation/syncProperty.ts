import assert from 'node:assert/strict';
import { millisecondsInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';
import fc from 'fast-check';
import type { RecordBatch, Stamped } from '../../src/types/records';
import { startSyncDevice } from '../helpers/data/SyncDevice';
import { assertProgressMatchesItems } from './assertProgressMatchesItems';
import { TEXT_PATTERN } from './SimulatedUser';
import { DEVICE_COUNT, syncHistoryArbitrary, type SyncHistory } from './syncHistory';
import { SyncSimulation } from './SyncSimulation';

const MAX_SYNC_ROUNDS = 6;

const syncUntilQuiescent = async (simulation: SyncSimulation) => {
  for (let round = 1; (await simulation.syncAllDevices()) > 0; round += 1) {
    assert.ok(round < MAX_SYNC_ROUNDS, `Devices still send records after ${round} rounds.`);
  }
};

/** Returns the records that every device holds, and that a new device gets from iCloud alone. */
const getConvergedRecords = async (simulation: SyncSimulation): Promise<RecordBatch> => {
  await syncUntilQuiescent(simulation);
  const records = (await startSyncDevice(simulation.cloud, DEVICE_COUNT)).getRecords();
  simulation.getDevices().forEach((device, deviceIndex) => {
    assert.ok(isEqual(device.getRecords(), records), `Device ${deviceIndex} did not converge.`);
    assertProgressMatchesItems(device, device.stores.library.getState().progressByListId);
  });
  return records;
};

const omitDeletedRecords = ({ categories, checklists, items }: RecordBatch): RecordBatch => {
  const isLive = (record: Stamped) => record.deletedAt === null;
  const liveLists = checklists.filter(isLive);
  return {
    categories: categories.filter(isLive),
    checklists: liveLists,
    items: items.filter(
      item => isLive(item) && liveLists.some(list => list.id === item.checklistId),
    ),
  };
};

const findTexts = (value: unknown) => new Set(JSON.stringify(value).match(TEXT_PATTERN));

/** After 30 more days, everything deleted is gone everywhere and nothing else has changed. */
const assertCompletePurge = async (simulation: SyncSimulation, records: RecordBatch) => {
  await simulation.advanceTime(32 * millisecondsInDay);
  const expectedRecords = omitDeletedRecords(records);
  const remainingRecords = await getConvergedRecords(simulation);
  assert.ok(isEqual(remainingRecords, expectedRecords), 'The purge left the wrong records.');

  const expectedTexts = findTexts(expectedRecords);
  const cloudTexts = findTexts(simulation.cloud.getAccount().zone?.getRecords());
  assert.ok(isEqual(cloudTexts, expectedTexts), 'Purged text is still in iCloud.');
  for (const { stores, storage } of simulation.getDevices()) {
    await stores.persistence.flushWrites();
    const storedTexts = findTexts([...storage.values]);
    assert.ok(isEqual(storedTexts, expectedTexts), 'Purged text is still on a device.');
  }
};

const checkHistory = async (history: SyncHistory) => {
  const simulation = await SyncSimulation.start(history);
  for (const step of history.stepGroups.flat()) {
    await simulation.runStep(step);
  }
  const records = await getConvergedRecords(simulation);
  simulation.model.assertPermittedState(records);
  await assertCompletePurge(simulation, records);
};

export const syncProperty = fc.asyncProperty(syncHistoryArbitrary, checkHistory);
