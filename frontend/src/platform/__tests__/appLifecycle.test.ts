import { AppState } from 'react-native';

import { appLifecycle } from '../appLifecycle';

const addEventListener = jest.spyOn(AppState, 'addEventListener');

test.each([
  { state: 'background', expectedCalls: [['background']] },
  { state: 'unknown', expectedCalls: [] },
] as const)('reports $expectedCalls for the state $state', ({ state, expectedCalls }) => {
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  addEventListener.mock.lastCall?.[1](state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('removes the subscription on unsubscribe', () => {
  const remove = jest.fn();
  addEventListener.mockReturnValueOnce({ remove });

  appLifecycle.subscribe(jest.fn())();

  expect(remove).toHaveBeenCalled();
});
