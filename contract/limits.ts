/** Maximum text lengths, in graphemes. */
export const MAX_LENGTH = {
  title: 80,
  note: 500,
  description: 300,
  itemText: 200,
  categoryName: 30,
} as const;

export const FREE_LIMITS = {
  activeLists: 5,
  itemsPerList: 30,
  generationsPerMonth: 3,
} as const;

export const PRO_GENERATIONS_PER_DAY = 100;
