import * as Sentry from '@sentry/react-native';
import { omit, pick } from 'es-toolkit';

/**
 * Keeps the error's type, its stack and the device model. Messages and breadcrumbs are dropped,
 * because they can quote SQL parameters, URLs and accessibility labels that hold client data.
 */
function removeClientData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const exceptions = event.exception?.values ?? [];
  return {
    ...omit(event, ['breadcrumbs', 'extra', 'logentry', 'message', 'request', 'user']),
    contexts: pick(event.contexts ?? {}, ['app', 'device', 'os']),
    exception: { values: exceptions.map((exception) => omit(exception, ['value'])) },
  };
}

/** Starts Sentry when `dsn` is set, and returns the function that reports an error. */
export function startCrashReporter(dsn: string | undefined): (error: unknown) => void {
  if (!dsn) return console.error;
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: removeClientData });
  return (error) => Sentry.captureException(error);
}
