import { systemClock } from '../clock';
import { createCrashSource } from '../crashSource';

const error = new Error('uncaught');
const platformHandler = jest.fn();
const { subscribe } = createCrashSource(systemClock);
let globalHandler;

beforeEach(() => {
  jest.useFakeTimers();
  platformHandler.mockClear();
  globalHandler = platformHandler;
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: handler => {
      globalHandler = handler;
    },
  };
});

afterEach(() => jest.useRealTimers());

test('passes a non-fatal error to the listener and the platform synchronously', () => {
  const listener = jest.fn(() => new Promise(() => {}));
  subscribe(listener);
  globalHandler(error);
  expect(listener).toHaveBeenCalledWith(error, false);
  expect(platformHandler).toHaveBeenCalledWith(error, false);
});

test.each([
  ['the listener settles', 100, 100],
  ['the timeout elapses', 60_000, 2000],
])('defers a fatal error until %s', async (_name, listenerDurationMs, expectedDelayMs) => {
  subscribe(() => new Promise(resolve => setTimeout(resolve, listenerDurationMs)));
  globalHandler(error, true);
  await jest.advanceTimersByTimeAsync(expectedDelayMs - 1);
  expect(platformHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(platformHandler).toHaveBeenCalledWith(error, true);
});

test('forwards the original error once if the listener throws', async () => {
  subscribe(() => {
    throw new Error('listener failure');
  });
  globalHandler(error, true);
  await jest.runAllTimersAsync();
  expect(platformHandler.mock.calls).toEqual([[error, true]]);
});

test('restores the platform handler on unsubscribe', () => {
  const unsubscribe = subscribe(jest.fn());
  unsubscribe();
  expect(globalHandler).toBe(platformHandler);
});
