import { addNetworkStateListener, getNetworkStateAsync, NetworkStateType } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

test.each([
  [NetworkStateType.WIFI, true],
  [NetworkStateType.ETHERNET, true],
  [NetworkStateType.CELLULAR, false],
  [NetworkStateType.UNKNOWN, false],
])('the network type %s has isOnWifi %s', async (type, expected) => {
  getNetworkStateAsync.mockResolvedValue({ type });

  expect(await network.isOnWifi()).toBe(expected);
});

test('only a connected state notifies the listener', () => {
  const listener = jest.fn();
  network.subscribeToReconnect(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  [{ isConnected: false }, { isConnected: true }].forEach(emitState);

  expect(listener).toHaveBeenCalledTimes(1);
});
