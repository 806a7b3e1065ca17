import NetInfo from '@react-native-community/netinfo';
import network from '../../src/Platform/network';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const getStateFor = netInfoState => {
  NetInfo.refresh.mockResolvedValue(netInfoState);
  return network.getState();
};

test('turns the third-party reachability check off', () => {
  const [configuration] = NetInfo.configure.mock.lastCall;

  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([null, false])(
  'a connection with isInternetReachable=%s is connected',
  async isInternetReachable => {
    expect(
      await getStateFor({
        type: 'wifi',
        isConnected: true,
        isInternetReachable,
      }),
    ).toEqual({ isConnected: true, connectionType: 'wifi' });
  },
);

test.each([null, false])(
  'an unknown type with isConnected=%s is connected',
  async isConnected => {
    expect(await getStateFor({ type: 'unknown', isConnected })).toEqual({
      isConnected: true,
      connectionType: 'other',
    });
  },
);

test('a subscriber is told when the connection ends', () => {
  const listener = jest.fn();
  network.subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ type: 'none', isConnected: false });

  expect(listener).toHaveBeenCalledWith({
    isConnected: false,
    connectionType: 'none',
  });
});
