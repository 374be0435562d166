import fc from 'fast-check';
import { MAX_LENGTH } from '../../../../contract/limits';
import { getComparisonKey, truncateGraphemes } from '../../../../contract/text';
import { startDevice } from '../../../../test/helpers/data/TestDevice';
import { LIST_STYLES } from '../../../types/records';
import { selectExportedLists } from '../exportLists';
import { exportAsPickedFile, importFiles } from './support';

/** Fragments that have a meaning in one of the file formats. */
const SYNTAX_FRAGMENTS = [
  ...[
    '[x] ',
    '[ ]',
    '[X]',
    '- ',
    '# ',
    '> ',
    '1. ',
    '===',
    '---',
    '```',
    '**',
    '(a)',
    '[a](b:c)',
    '&amp;',
  ],
  ...['Category: ', 'Status: Archived', 'TYPE,CONTENT', '{"', '"', '\\', '\\n', '"\\n"'],
  ...[' ', '\n', '\r', '\t', '\0', '\u2028', '\uFEFF', '\uD83D', '👨‍👩‍👧'],
];

const createTextArbitrary = maxLength =>
  fc
    .string({
      unit: fc.oneof(
        fc.constantFrom(...SYNTAX_FRAGMENTS),
        fc.string({ unit: 'grapheme', minLength: 1, maxLength: 2 }),
      ),
      minLength: 1,
      maxLength: 5,
    })
    .map(text => truncateGraphemes(text, maxLength))
    .filter(text => text.trim() !== '');

const libraryArbitrary = fc.record({
  categoryNames: fc.uniqueArray(createTextArbitrary(MAX_LENGTH.categoryName), {
    maxLength: 3,
    selector: getComparisonKey,
  }),
  lists: fc.array(
    fc.record({
      fields: fc.record({
        title: createTextArbitrary(MAX_LENGTH.title),
        note: fc.oneof(fc.constant(''), createTextArbitrary(MAX_LENGTH.note)),
        style: fc.constantFrom(...LIST_STYLES),
        sinkCompleted: fc.boolean(),
      }),
      categoryIndex: fc.nat(3),
      isArchived: fc.boolean(),
      items: fc.array(
        fc.record({ text: createTextArbitrary(MAX_LENGTH.itemText), done: fc.boolean() }),
      ),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});

const createDevice = async ({ categoryNames, lists }) => {
  const device = await startDevice({ isPro: true });
  const categoryIds = categoryNames.map(name => device.createCategory(name));
  for (const { fields, categoryIndex, isArchived, items } of lists) {
    const { listId } = device.stores.lists.createList(
      { ...fields, categoryId: categoryIds[categoryIndex] ?? null },
      { source: 'manual', items },
    );
    if (isArchived) {
      device.stores.lists.archiveList(listId);
    }
  }
  return device;
};

const getVisibleContent = device => {
  const { lists, categories } = device.stores.library.getState();
  return selectExportedLists(lists).map(({ id, title, note, status, categoryId }) => ({
    title,
    note,
    status,
    categoryName: categories.get(categoryId)?.name,
    items: device.getItems(id).map(({ text, done }) => ({ text, done })),
  }));
};

test.each([
  ['backup', 'records', device => device.getRecords()],
  ['text', 'lists, notes, categories, ticks and text', getVisibleContent],
])('a %s export imported into an empty app gives equal %s', (format, _name, getData) =>
  fc.assert(
    fc.asyncProperty(libraryArbitrary, async library => {
      const original = await createDevice(library);
      const target = await startDevice({ isPro: true });

      await importFiles(target, [await exportAsPickedFile(original, format)]);

      expect(getData(target)).toEqual(getData(original));
    }),
    { numRuns: 300 },
  ),
);
