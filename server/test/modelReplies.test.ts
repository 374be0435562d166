import { createCompletion } from '../../dev/server/standInModelServer.mts';
import { failModel, model, startTestServer } from './helpers/fixtures';

const ITEMS = ['Towel', '2 eggs', '1.5 l milk'];
const createJson = items => JSON.stringify({ items });
const ITEMS_JSON = createJson(ITEMS);
const DRAFT_JSON = createJson(['Draft 1', 'Draft 2', 'Draft 3', 'Draft 4']);
const MODEL_FAILURE = { status: 502, body: { code: 'model_failed' } };

const generateFromCompletion = async (completion, fields) => {
  const api = await startTestServer();
  model.createResponse = () => completion;
  return api.generateChecklist(fields);
};

const getItems = async (content, fields) =>
  (await generateFromCompletion(createCompletion(content), fields)).body.items;

test.each([
  ['JSON in a code fence', `\`\`\`json\n${ITEMS_JSON}\n\`\`\``],
  ['JSON after reasoning', `<think>${DRAFT_JSON}</think>\n${ITEMS_JSON}`],
  ['reasoning without an opening tag', `Maybe ${DRAFT_JSON} or {"</think>${ITEMS_JSON}`],
  ['JSON amid prose', `Here's a 5" {short} list [1]:\n${ITEMS_JSON}\nEnjoy :-] {"ok": true}`],
  ['an echo of the example', `${ITEMS_JSON} matches {"items": ["...", "...", "..."]}`],
  ['a bare array', JSON.stringify(ITEMS)],
  ['items as objects', createJson(ITEMS.map(text => ({ text, done: false })))],
  ['items in sections', createJson(ITEMS.map(text => ({ name: 'Section', items: [text] })))],
  ['bullets', createJson(['- Towel', '• 2 eggs', '- [ ] 1.5 l milk'])],
  ['list numbers and bold text', createJson(['1. **Towel**', '2) 2 eggs', '3. 1.5 l milk'])],
  ['blanks and duplicates', createJson(['Towel', '', null, '- TOWEL', '2 eggs', '1.5 l milk'])],
])('a reply with %s gives clean items', async (_name, content) => {
  expect(await getItems(content)).toEqual(ITEMS);
});

test('brackets and quotes inside an item are kept', async () => {
  const items = ['Fix "}" bug', 'Read [draft', 'Open C:\\'];
  expect(await getItems(createJson(items))).toEqual(items);
});

test('an over-long item is cut to 200 graphemes', async () => {
  expect(await getItems(createJson([...ITEMS, '🇳🇿'.repeat(201)]))).toEqual([
    ...ITEMS,
    '🇳🇿'.repeat(200),
  ]);
});

test('more than 40 items are cut to 40', async () => {
  const items = Array.from({ length: 60 }, (_, index) => `Item ${index}`);
  expect(await getItems(createJson(items))).toEqual(items.slice(0, 40));
});

test('existing items are not repeated', async () => {
  expect(await getItems(createJson(['Hat', ...ITEMS]), { existingItems: ['HAT'] })).toEqual(ITEMS);
});

test.each([
  [
    'a refusal field',
    { choices: [{ message: { role: 'assistant', content: ITEMS_JSON, refusal: 'No.' } }] },
  ],
  ['a refusal in prose', createCompletion("I can't help. Try:\n- Rest\n- Talk\n- Walk")],
  ['a content filter stop', createCompletion(ITEMS_JSON, 'content_filter')],
  ['a token limit stop', createCompletion(ITEMS_JSON, 'length')],
  ['truncated JSON', createCompletion(DRAFT_JSON.slice(0, -5))],
  ['unfinished reasoning', createCompletion(`<think>${DRAFT_JSON}`)],
  ['reasoning and no answer', createCompletion(`${DRAFT_JSON}</think>`)],
  ['two items', createCompletion(createJson(['Hat', 'Towel']))],
  ['null content', createCompletion(null)],
  ['blank content', createCompletion('   ')],
  ['no choices', { choices: [] }],
  ['an HTML body', '<html>Sign in</html>'],
])('a reply with %s is a 502', async (_name, completion) => {
  expect(await generateFromCompletion(completion)).toMatchObject(MODEL_FAILURE);
});

test.each([
  [429, { error: { code: 'rate_limit_exceeded' } }],
  [429, { error: { code: 'insufficient_quota' } }],
  [429, [{ error: { status: 'RESOURCE_EXHAUSTED' } }]],
  [401, { error: { code: 'invalid_api_key' } }],
])("the provider's %i %j is a 502 after one call", async (status, body) => {
  const api = await startTestServer();
  failModel(status, body);
  expect(await api.generateChecklist()).toMatchObject({
    status: 502,
    body: { code: 'model_failed', message: 'Generation failed: request_failed' },
  });
  expect(model.calls).toHaveLength(1);
});

test('a dropped connection to the provider is a 502', async () => {
  const api = await startTestServer();
  model.createResponse = (_request, reply) => reply.hijack().raw.destroy();
  expect(await api.generateChecklist()).toMatchObject(MODEL_FAILURE);
});
