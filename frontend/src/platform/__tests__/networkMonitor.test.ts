import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createNetworkMonitor } from '../networkMonitor';

jest.mock('@react-native-community/netinfo', () => ({
  addEventListener: jest.fn(),
  configure: jest.fn(),
}));

const listener = jest.fn();

function emitState(isConnected: boolean | null, isInternetReachable: boolean | null): void {
  const handleState = jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0];
  handleState?.({ isConnected, isInternetReachable } as NetInfoState);
}

beforeEach(() => {
  listener.mockClear();
  createNetworkMonitor('https://api.understory.test').subscribe(listener);
});

test('probes the health route of the API', () => {
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.understory.test/health' }),
  );
});

test.each([
  { isConnected: true, isReachable: true, expected: true },
  { isConnected: null, isReachable: null, expected: true },
  { isConnected: true, isReachable: false, expected: false },
  { isConnected: false, isReachable: null, expected: false },
])(
  'reports $expected for isConnected=$isConnected and isReachable=$isReachable',
  ({ isConnected, isReachable, expected }) => {
    emitState(isConnected, isReachable);

    expect(listener.mock.calls).toEqual([[expected]]);
  },
);

test('does not repeat an unchanged state', () => {
  emitState(true, null);
  emitState(true, true);

  expect(listener).toHaveBeenCalledTimes(1);
});
