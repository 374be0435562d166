import { APP_CONFIG, requireHttpsOrigin } from '../config';

test.each([APP_CONFIG.apiOrigin, 'https://api.example.com:8443'])('accepts %s', origin => {
  expect(requireHttpsOrigin(origin)).toBe(origin);
});

test.each([
  'http://api.example.com',
  'api.example.com',
  'https://',
  'https://api.example.com/v1',
  'https://user@api.example.com',
])('rejects %s', origin => {
  expect(() => requireHttpsOrigin(origin)).toThrow('https://host[:port]');
});
