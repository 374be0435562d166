import assert from 'node:assert/strict';
import { isEqual } from 'es-toolkit';
import type { Progress } from '../../src/types/records';
import type { TestDevice } from '../helpers/data/TestDevice';

/** Throws unless `progressByListId` equals a recount of the items that `device` has loaded. */
export const assertProgressMatchesItems = (
  device: TestDevice,
  progressByListId: ReadonlyMap<string, Progress>,
): void => {
  for (const listId of device.stores.library.getState().lists.keys()) {
    const items = device.getItems(listId);
    const expected = {
      doneCount: items.filter(item => item.done).length,
      totalCount: items.length,
    };
    assert.ok(
      isEqual(progressByListId.get(listId), expected),
      `List ${listId} has wrong progress.`,
    );
  }
};
