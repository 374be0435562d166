import { FREE_LIMITS } from '../../contract/limits';
import type { FreeLimit } from '../types/billing';

const FREE_CAPACITY: Record<FreeLimit, number> = {
  lists: FREE_LIMITS.activeLists,
  items: FREE_LIMITS.itemsPerList,
};

/**
 * The one rule behind every free cap. Returns how many active lists, or items in one list, can be
 * added to `currentCount`. Data above a cap, left by a lapsed subscription, stays but cannot grow.
 */
export const getRemainingCapacity = (
  limit: FreeLimit,
  currentCount: number,
  isPro: boolean,
): number => (isPro ? Infinity : Math.max(0, FREE_CAPACITY[limit] - currentCount));
