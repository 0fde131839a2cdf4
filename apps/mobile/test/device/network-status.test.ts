import { NativeModules } from 'react-native';

import { createNetworkStatus } from '../../src/device/network-status';

// jest-expo mocks only the native module, so NetInfo's own reachability code runs.
const { getCurrentState } = NativeModules.RNCNetInfo;
const fetchMock = jest.fn().mockResolvedValue({ status: 204 });

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock;
});

describe('createNetworkStatus', () => {
  it.each([
    { type: 'wifi', isConnected: true, expected: true },
    { type: 'unknown', isConnected: false, expected: true },
    { type: 'none', isConnected: false, expected: false },
  ])('reports $expected for a connection of type $type', async ({ expected, ...state }) => {
    getCurrentState.mockResolvedValue(state);

    expect(await createNetworkStatus().isOnline()).toBe(expected);
  });

  it('makes no reachability request', async () => {
    getCurrentState.mockResolvedValue({ type: 'wifi', isConnected: true });

    await createNetworkStatus().isOnline();
    await jest.advanceTimersByTimeAsync(120_000);

    expect(fetchMock).not.toHaveBeenCalled();
  });
});
