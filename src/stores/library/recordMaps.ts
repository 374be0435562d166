import { sortByManualOrder } from '../../domain/order';
import { isMarker } from '../../domain/records';
import type { Item, Marker, Stamped } from '../../types/records';
import type { Entry } from './entries';

/** New values by id. An undefined value removes its id. */
export type MapUpdates<Value> = (readonly [id: string, value: Value | undefined])[];

/** Returns the record of `entry`, or undefined if it is absent or a marker. */
export const getUnpurgedRecord = <Value extends Stamped>(
  entry: Entry<Value | Marker> | undefined,
): Value | undefined => (!entry || isMarker(entry.record) ? undefined : entry.record);

/** Returns a copy of `map` with `updates` applied, or `map` itself if they change nothing. */
export const updateMap = <Value>(
  map: ReadonlyMap<string, Value>,
  updates: MapUpdates<Value>,
): ReadonlyMap<string, Value> => {
  if (updates.every(([id, value]) => map.get(id) === value)) {
    return map;
  }
  const copy = new Map(map);
  for (const [id, value] of updates) {
    if (value === undefined) {
      copy.delete(id);
    } else {
      copy.set(id, value);
    }
  }
  return copy;
};

/** Like `updateMap`, but keeps the map in manual order, so that readers need not sort it. */
export const updateItemMap = (
  items: ReadonlyMap<string, Item>,
  updates: MapUpdates<Item>,
): ReadonlyMap<string, Item> => {
  const updatedItems = updateMap(items, updates);
  if (updates.every(([id, item]) => !item || item.sortIndex === items.get(id)?.sortIndex)) {
    return updatedItems;
  }
  const currentOrder = Array.from(updatedItems.values());
  const manualOrder = sortByManualOrder(currentOrder);
  return manualOrder.every((item, index) => item === currentOrder[index])
    ? updatedItems
    : new Map(manualOrder.map(item => [item.id, item]));
};
