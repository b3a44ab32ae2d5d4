import { minutesInDay } from 'date-fns/constants';
import { isEqual } from 'es-toolkit';

import { bookingSettings, personalBusyTimes } from '@/lib/db/schema/booking';
import { syncState } from '@/lib/db/schema/sync';
import {
  listPersonalEvents,
  PERSONAL_CALENDARS_SETTING,
} from '@/lib/personal-calendars/personal-events';
import type { Ports } from '@/lib/ports';
import { getProfile } from '@/lib/profile/profile';
import { addMinutes, type Instant, type Interval } from '@/lib/time/instant';
import { mergeIntervals } from '@/lib/time/intervals';
import { addDays } from '@/lib/time/plain-date';
import { getDateInterval, toWallClock } from '@/lib/time/zoned-time';
import type { Workspace, WorkspaceJob } from '@/lib/workspace/types';

import { getBookingSettings } from './settings';

const ROW_ID_KEY = 'booking.busyTimesRowId';
/** The server's limit for one row. */
const MAX_INTERVAL_COUNT = 5000;
/** A device that has not published for this long is taken to be out of use. */
const EXPIRY_DAYS = 30;

/** The id outlives a sign-out, so that signing in again updates the same row. */
async function getDeviceRowId({ settingsStorage, generateId }: Ports): Promise<string> {
  const storedId = await settingsStorage.getItem(ROW_ID_KEY);
  if (storedId) return storedId;
  const id = generateId();
  await settingsStorage.setItem(ROW_ID_KEY, id);
  return id;
}

async function listBusyIntervals(workspace: Workspace, now: Instant): Promise<Interval[]> {
  const { db } = workspace.store;
  const { enabled, max_advance_days } = await getBookingSettings(db);
  if (!enabled) return [];
  const { time_zone } = await getProfile(db);
  const today = toWallClock(now, time_zone).date;
  // The page's last date advances while the app is closed.
  const lastDate = addDays(today, max_advance_days + EXPIRY_DAYS);
  const events = await listPersonalEvents(workspace, getDateInterval(today, lastDate, time_zone));
  const busyEvents = events.filter((event) => event.isBusy && event.start_at < event.end_at);
  return mergeIntervals(busyEvents).slice(0, MAX_INTERVAL_COUNT);
}

async function publishBusyTimes(workspace: Workspace): Promise<void> {
  const { ports, store } = workspace;
  const now = new Date(store.getDeviceTime()).toISOString();
  const id = await getDeviceRowId(ports);
  const intervals = await listBusyIntervals(workspace, now);
  const rows = await store.db.select().from(personalBusyTimes);
  const listRowIdsOlderThan = (dayCount: number): string[] =>
    rows
      .filter((row) => row.intervals.length > 0)
      .filter((row) => addMinutes(row.updated_at, dayCount * minutesInDay) < now)
      .map((row) => row.id);

  // Emptied instead of deleted: a deleted id could never be written again if the device returns.
  for (const expiredId of listRowIdsOlderThan(EXPIRY_DAYS).filter((rowId) => rowId !== id)) {
    await store.write((writer) =>
      writer.updateRow(personalBusyTimes, expiredId, { intervals: [] }),
    );
  }

  const ownRow = rows.find((row) => row.id === id);
  const needsRenewal = listRowIdsOlderThan(1).includes(id);
  if (needsRenewal || !isEqual(ownRow?.intervals ?? [], intervals)) {
    await store.write((writer) => writer.saveRow(personalBusyTimes, ownRow?.id, { id, intervals }));
  }
}

/** While booking is on, keeps the times of this device's personal events on the server. */
export const busyTimesJob: WorkspaceJob = {
  tables: [bookingSettings, syncState],
  settings: [PERSONAL_CALENDARS_SETTING],
  run: publishBusyTimes,
};
