import { model, queryRows, startTestServer } from './helpers/fixtures';

const DEEP_JSON = `{"title": ${'['.repeat(100_000)}${']'.repeat(100_000)}}`;

test.each([
  ['malformed JSON', api => api.postText('/ai/checklist', '{"title":'), 400, /not valid JSON/],
  ['an empty body', api => api.postText('/ai/checklist', ''), 400, /cannot be empty/],
  ['a null body', api => api.postText('/ai/checklist', 'null'), 400, /expected object/],
  ['a __proto__ key', api => api.postText('/ai/checklist', '{"__proto__": {}}'), 400, /JSON/],
  ['deep nesting', api => api.postText('/ai/checklist', DEEP_JSON), 400, /nested deeper/],
  ['deep nesting in events', api => api.postText('/events', DEEP_JSON), 400, /nested deeper/],
  [
    'an oversized body',
    api => api.generateChecklist({ title: 'a'.repeat(530_000) }),
    413,
    /too large/,
  ],
  [
    'too many values',
    api => api.generateChecklist({ existingItems: Array(100_000).fill(0) }),
    413,
    /values/,
  ],
  [
    'another content type',
    api => api.generateChecklist({}, { headers: { 'content-type': 'text/plain' } }),
    415,
    /Media Type/,
  ],
  ['a missing field', api => api.generateChecklist({ installId: undefined }), 400, /installId/],
  ['a wrong type', api => api.generateChecklist({ isPro: 'true' }), 400, /isPro/],
  ['a long title', api => api.generateChecklist({ title: 'a'.repeat(81) }), 400, /title.*80/],
  [
    'too many existing items',
    api => api.generateChecklist({ existingItems: Array(201).fill('a') }),
    400,
    /existingItems.*200/,
  ],
  ['a malformed URL', api => api.sendRequest('/%E0%A4%A'), 400, /not a valid url/],
  ['an unknown route', api => api.sendRequest('/missing'), 404, /not found/],
  ['the development route', api => api.postJson('/dev/ai/next', {}), 404, /not found/],
])(
  '%s is refused with its cause and spends nothing',
  async (_name, sendRequest, status, message) => {
    const response = await sendRequest(await startTestServer());
    expect(response).toMatchObject({
      status,
      body: { code: expect.any(String), message: expect.stringMatching(message) },
    });
    expect(model.calls).toHaveLength(0);
    expect(await queryRows('TABLE generation_attempts')).toHaveLength(0);
  },
);

test('control characters and lone surrogates in text are accepted', async () => {
  const api = await startTestServer();
  expect((await api.generateChecklist({ title: "a\u0000'; --\uD83D" })).status).toBe(200);
});
