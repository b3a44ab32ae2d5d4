import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Instant } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

import { useFormatter } from './use-formatter';

const POLL_INTERVAL_MS = 5_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

function getCurrentMinute(): Instant {
  const now = Date.now();
  return new Date(now - (now % millisecondsInMinute)).toISOString();
}

/** Returns the start of the current minute, and renders again when it changes. */
export function useNow(): Instant {
  return useSyncExternalStore(subscribeToClock, getCurrentMinute);
}

/** Returns today's date in the business's time zone, and renders again when it changes. */
export function useToday(): PlainDate {
  const { timeZone } = useFormatter();
  return useSyncExternalStore(
    subscribeToClock,
    () => toWallClock(getCurrentMinute(), timeZone).date,
  );
}
