import { parseContent, parseLabels, readFixture } from './support';

test('task rows become one list that is named after the file', async () => {
  expect(await parseLabels('Moving.csv', readFixture('import/Moving.csv'))).toEqual({
    Moving: ['Buy boxes, tape and labels', 'Wrap the 24" monitor', 'Book the van for the café'],
  });
});

test('omitted rows, dates and descriptions are counted in warnings', async () => {
  const { drafts } = await parseContent('Moving.csv', readFixture('import/Moving.csv'));

  expect(drafts[0].warnings).toEqual([
    { code: 'omittedLines', count: 2 },
    { code: 'omittedDetails', count: 2 },
  ]);
});

test.each([
  ['semicolons', 'TYPE;CONTENT\ntask;Tea, green'],
  ['tabs', 'TYPE\tCONTENT\ntask\tTea, green'],
  ['another letter case', 'Type,content\nTASK,"Tea, green"'],
  ['another column order', 'PRIORITY,CONTENT,TYPE\n4,"Tea, green",task'],
  ['padded and quoted names', '"TYPE", CONTENT \n task ,"Tea, green"'],
  ['full-width letters', 'TYPE,CONTENT\nｔａｓｋ,"Tea, green"'],
  ['empty rows', '\n,\nTYPE,CONTENT\n\n,\ntask,"Tea, green"\n\n'],
  ['a title above the header', 'sep=,\n"My project\nTYPE,CONTENT\ntask,"Tea, green"'],
  ['a task without a checkbox', 'TYPE,CONTENT\ntask,"* Tea, green"'],
])('reads a file with %s', async (_name, csv) => {
  expect(await parseLabels('Shop.csv', csv)).toEqual({ Shop: ['Tea, green'] });
});

test.each([
  ['an unclosed quotation mark', 'TYPE,CONTENT\ntask,Tea\ntask,"Milk\ntask,Eggs'],
  ['an unquoted delimiter', 'TYPE,CONTENT\ntask,Tea\ntask,Milk, whole'],
])('%s rejects the file and names the row', async (_name, csv) => {
  expect(await parseContent('Shop.csv', csv)).toEqual({
    kind: 'skipped',
    reason: 'invalidCsv',
    rowNumber: 3,
  });
});
