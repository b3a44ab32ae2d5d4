import { addEventListener } from 'expo-linking';

import { deepLinks } from './deep-links';

const LINK = 'tallyday://clients/1';

let mockLatestUrl = null;

jest.mock('expo-linking', () => ({
  addEventListener: jest.fn(),
  clearInitialURL: () => (mockLatestUrl = null),
  getLinkingURL: () => mockLatestUrl,
}));

function receiveLink(url) {
  mockLatestUrl = url;
  const [, emitEvent] = addEventListener.mock.lastCall;
  emitEvent({ url });
}

test('the link that launched the app is returned to the first mount only', () => {
  mockLatestUrl = LINK;

  const firstUrl = deepLinks.getInitialURL();
  deepLinks.subscribe(jest.fn());

  expect([firstUrl, deepLinks.getInitialURL()]).toEqual([LINK, null]);
});

test('a link that arrives while the app runs reaches the listener', () => {
  const listener = jest.fn();
  deepLinks.subscribe(listener);

  receiveLink(LINK);

  expect(listener.mock.calls).toEqual([[LINK]]);
});

test('a link that reached the listener is not returned to the next mount', () => {
  deepLinks.subscribe(jest.fn());

  receiveLink(LINK);

  expect(deepLinks.getInitialURL()).toBeNull();
});
