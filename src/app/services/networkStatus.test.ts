import { AppState, DeviceEventEmitter } from 'react-native';

import { createNetworkStatus } from './networkStatus';

const ONLINE_STATE = { type: 'wifi', isConnected: true };
const OFFLINE_STATE = { type: 'none', isConnected: false };

// Only the native module is replaced, so the library's own state handling runs.
const mockGetCurrentState = jest.fn();
jest.mock('@react-native-community/netinfo/lib/commonjs/internal/nativeModule', () => ({
  getCurrentState: () => mockGetCurrentState(),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
}));

async function startNetworkStatus(nativeState: { type: string; isConnected: boolean | null }) {
  jest.useFakeTimers();
  mockGetCurrentState.mockResolvedValue(nativeState);
  const network = createNetworkStatus();
  await jest.advanceTimersByTimeAsync(0);
  return network;
}

test.each([
  [ONLINE_STATE, true],
  [OFFLINE_STATE, false],
  [{ type: 'unknown', isConnected: null }, true],
])('in the state %j, isOnline is %p', async (nativeState, expectedStatus) => {
  const network = await startNetworkStatus(nativeState);

  expect(network.isOnline()).toBe(expectedStatus);
});

test('reports a lost connection to a listener', async () => {
  const network = await startNetworkStatus(ONLINE_STATE);
  const statuses: boolean[] = [];
  network.addListener(() => statuses.push(network.isOnline()));

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', OFFLINE_STATE);

  expect(statuses).toEqual([false]);
});

test('detects on resume a connection that returned in the background', async () => {
  const network = await startNetworkStatus(OFFLINE_STATE);
  mockGetCurrentState.mockResolvedValue(ONLINE_STATE);

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(network.isOnline()).toBe(true);
});

test('sends no reachability request', async () => {
  const fetchSpy = jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new Error('unexpected request'));

  await startNetworkStatus(ONLINE_STATE);

  expect(fetchSpy).not.toHaveBeenCalled();
});
