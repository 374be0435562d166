import NetInfo from '@react-native-community/netinfo';
import { createConnectivity } from '../connectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
  refresh: jest.fn(),
}));

const WIFI = { type: 'wifi', isConnected: true, isInternetReachable: false };
const NO_CONNECTION = { type: 'none', isConnected: false };

const lifecycle = { subscribe: jest.fn() };
const emitState = state => NetInfo.addEventListener.mock.lastCall[0](state);
let connectivity;

beforeEach(() => {
  jest.clearAllMocks();
  connectivity = createConnectivity(lifecycle);
});

test('disables the reachability probe before subscribing', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('is online before the first state arrives', () => {
  expect(connectivity.isOnline()).toBe(true);
});

test.each([
  [WIFI, true],
  [NO_CONNECTION, false],
  [{ type: 'unknown', isConnected: null }, true],
  [{ type: 'unknown', isConnected: false }, true],
])('maps %j to isOnline %s', (state, expected) => {
  emitState(state);
  expect(connectivity.isOnline()).toBe(expected);
});

test('notifies a listener of changes only', () => {
  const listener = jest.fn();
  connectivity.subscribe(listener);
  [WIFI, NO_CONNECTION, NO_CONNECTION, WIFI].forEach(emitState);
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('stops notifying after unsubscribe', () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  unsubscribe();
  emitState(NO_CONNECTION);
  expect(listener).not.toHaveBeenCalled();
});

test('refreshes the state on return to the foreground', () => {
  const [setForeground] = lifecycle.subscribe.mock.lastCall;
  setForeground(false);
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  setForeground(true);
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
