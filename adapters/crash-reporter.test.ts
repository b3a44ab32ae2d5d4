import * as Sentry from '@sentry/react-native';

import { startCrashReporter } from './crash-reporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

test('does not start Sentry without a DSN', () => {
  startCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

test('sends only the type and the stack of an error that quotes client data', () => {
  startCrashReporter('https://key@sentry.example/1');
  const { beforeSend } = Sentry.init.mock.calls[0][0];
  const stacktrace = { frames: [{ function: 'insertRow' }] };

  const event = beforeSend({
    message: 'Ana',
    breadcrumbs: [{ message: 'Pressed Ana' }],
    extra: { params: ['Ana'] },
    contexts: { DrizzleQueryError: { params: ['Ana'] } },
    exception: { values: [{ type: 'Error', value: 'Failed query, params: Ana', stacktrace }] },
  });

  expect(event).toEqual({ contexts: {}, exception: { values: [{ type: 'Error', stacktrace }] } });
});
