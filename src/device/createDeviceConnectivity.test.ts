import NetInfo from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './createDeviceConnectivity';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

const emitNetInfo = (netInfo) => NetInfo.addEventListener.mock.lastCall[0](netInfo);

it('turns the reachability probe off', () => {
  createDeviceConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

it.each([
  [
    { isConnected: true, isInternetReachable: false, details: { isConnectionExpensive: false } },
    { isConnected: true, isMetered: false },
  ],
  [
    { isConnected: false, details: null },
    { isConnected: false, isMetered: true },
  ],
  [
    { isConnected: null, details: null },
    { isConnected: true, isMetered: true },
  ],
])('maps %j', (netInfo, expectedState) => {
  const connectivity = createDeviceConnectivity();

  emitNetInfo(netInfo);

  expect(connectivity.getState()).toEqual(expectedState);
});
