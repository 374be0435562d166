import type { Item } from '../../types/records';
import { isLive } from '../records';

export interface RowOrder {
  /** Ids of the non-deleted items in manual order. */
  manualIds: readonly string[];
  /** The same ids in display order: sunk items last. */
  rowIds: readonly string[];
  /** The number of leading rows that are not sunk. Only they can be reordered. */
  movableCount: number;
}

export const ROW_MOVES = ['top', 'up', 'down', 'bottom'] as const;
export type RowMove = (typeof ROW_MOVES)[number];

/** `items` must be in manual order, as the library keeps them. */
export const arrangeRows = (
  items: ReadonlyMap<string, Item>,
  isSunk: (item: Item) => boolean,
): RowOrder => {
  const manualIds: string[] = [];
  const movableIds: string[] = [];
  const sunkIds: string[] = [];
  items.forEach(item => {
    if (isLive(item)) {
      manualIds.push(item.id);
      (isSunk(item) ? sunkIds : movableIds).push(item.id);
    }
  });
  return { manualIds, rowIds: movableIds.concat(sunkIds), movableCount: movableIds.length };
};

/** Returns the index that `move` leads to, or null if the row cannot move that way. */
export const findMoveIndex = (
  { rowIds, movableCount }: RowOrder,
  itemId: string,
  move: RowMove,
): number | null => {
  const isMovable = (index: number) => index >= 0 && index < movableCount;
  const fromIndex = rowIds.indexOf(itemId);
  const toIndex = { top: 0, up: fromIndex - 1, down: fromIndex + 1, bottom: movableCount - 1 }[
    move
  ];
  return isMovable(fromIndex) && isMovable(toIndex) && toIndex !== fromIndex ? toIndex : null;
};

/** Returns the id of the row above `itemId` once that is at `toIndex`, or null if it is first. */
export const findPrecedingId = (
  rowIds: readonly string[],
  itemId: string,
  toIndex: number,
): string | null => rowIds.filter(id => id !== itemId)[toIndex - 1] ?? null;
