import type { Checklist } from '../../types/records';
import { foldText } from '../textIndex';

/** Returns the lists whose title contains `query`, ignoring case and accents. */
export const filterListsByTitle = (lists: Checklist[], query: string): Checklist[] => {
  const foldedQuery = foldText(query);
  return foldedQuery === ''
    ? lists
    : lists.filter(list => foldText(list.title).includes(foldedQuery));
};
