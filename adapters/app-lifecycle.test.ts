import { AppState } from 'react-native';

import { appLifecycle } from './app-lifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['unknown', true],
  ['background', false],
])('the state %s has isForeground %s', (state, expected) => {
  AppState.currentState = state;

  expect(appLifecycle.isForeground()).toBe(expected);
});

test('only a change to active notifies the listener', () => {
  const listener = jest.fn();
  appLifecycle.subscribeToForeground(listener);
  const [, emitChange] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach(emitChange);

  expect(listener).toHaveBeenCalledTimes(1);
});
