import { once } from 'node:events';
import { createServer } from 'node:http';
import { createAiClient } from '../aiClient';
import { createApiClient } from '../client';

/** Returns the client's result for one request to a loopback server that runs `handleRequest`. */
const getResult = async handleRequest => {
  const server = createServer((_request, response) => handleRequest(response));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const client = createAiClient(createApiClient(`http://127.0.0.1:${server.address().port}`));
  const result = await client.generateChecklist({ title: 'Beach weekend' });
  server.close();
  return result;
};

test('accepts fewer items than the contract promises, for the app to clean', async () => {
  const result = await getResult(response => response.end('{"items": ["Towels", " "]}'));

  expect(result).toEqual({ response: { items: ['Towels', ' '] } });
});

test("returns the API's error body", async () => {
  const result = await getResult(response => response.writeHead(429).end('{"code": "quota"}'));

  expect(result).toEqual({ error: { code: 'quota' } });
});

test.each([
  ['a 429 without a code', response => response.writeHead(429).end('Too many requests')],
  ["a captive portal's page", response => response.end('<html>Sign in</html>')],
  ['a dropped connection', response => response.destroy()],
])('treats %s as no response', async (_description, handleRequest) => {
  expect(await getResult(handleRequest)).toEqual({ error: null });
});
