import { fireEvent, render, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { DateTimePicker } from '@/adapters/date-time-picker';
import { createTestPorts } from '@/dev/testing/test-device';
import { createSession } from '@/lib/session/session';

import { Root } from './root';

// These tests never sign in, and importing every screen takes most of their time.
jest.mock('./navigation/root-navigation', () => ({ RootNavigation: () => null }));

const STARTUP_ERROR = new Error('The keychain is unavailable');

function renderRootWithStartupError() {
  const ports = { ...createTestPorts('https://api.tallyday.example'), reportError: jest.fn() };
  jest.spyOn(ports.secureStorage, 'getItem').mockRejectedValueOnce(STARTUP_ERROR);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(noop);
  const session = createSession(ports);
  render(
    <Root
      context={{ ...ports, DateTimePicker, deepLinks: { enabled: false, prefixes: [] }, session }}
    />,
  );
  return ports;
}

test('a crash is reported', async () => {
  const { reportError } = renderRootWithStartupError();

  await screen.findByText('Something went wrong');

  expect(reportError).toHaveBeenCalledWith(STARTUP_ERROR);
});

test('Restart recovers from a crash', async () => {
  renderRootWithStartupError();

  fireEvent.press(await screen.findByLabelText('Restart'));

  expect(await screen.findByLabelText('Send code')).toBeOnTheScreen();
});
