import { range } from 'es-toolkit';
import { createItemRecords } from '../../src/domain/items';
import { createListRecord } from '../../src/domain/lists';
import { getLeadingSortIndex, SORT_GAP } from '../../src/domain/order';
import { tagRecords } from '../../src/domain/records';
import { systemClock } from '../../src/services/clock';
import { uuidGenerator } from '../../src/services/idGenerator';
import type { KeyValueStorage } from '../../src/services/storage';
import { createDatabase } from '../../src/stores/library/database';
import { createPersistence } from '../../src/stores/persistence/createPersistence';

/**
 * Stores `lists` lists ("List 1"…) of `items` items ("Item 1"…) before any existing list. A running
 * app sees them after its next start.
 */
export const seedLibrary = async (
  storage: KeyValueStorage,
  { lists: listCount, items: itemCount }: { lists: number; items: number },
): Promise<void> => {
  const persistence = createPersistence({
    storage,
    clock: systemClock,
    idGenerator: uuidGenerator,
  });
  const database = createDatabase(persistence, systemClock);
  await persistence.loadData();

  const now = systemClock.getTime();
  const { createId } = uuidGenerator;
  const lastSortIndex = getLeadingSortIndex(database.state.getState().lists.values());
  const checklists = range(1, listCount + 1).map(listNumber => {
    const sortIndex = lastSortIndex - (listCount - listNumber) * SORT_GAP;
    return createListRecord(
      { title: `List ${listNumber}` },
      { id: createId(), source: 'manual', sortIndex, now },
    );
  });
  const itemFields = range(itemCount).map(index => ({ text: `Item ${index + 1}`, done: false }));
  const items = checklists.flatMap(list =>
    createItemRecords(itemFields, { checklistId: list.id, firstSortIndex: 0, now, createId }),
  );

  database.applyChanges(tagRecords({ checklists, items }));
  if (!(await persistence.flushWrites())) {
    throw new Error(`Failed to store ${listCount} lists of ${itemCount} items.`);
  }
};
