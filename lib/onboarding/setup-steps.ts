import { eq, gt } from 'drizzle-orm';

import type { Db } from '@/lib/db/database';
import { hasRow } from '@/lib/db/has-row';
import { bookingSettings } from '@/lib/db/schema/booking';
import { clients } from '@/lib/db/schema/clients';
import { messages, reminderSettings } from '@/lib/db/schema/messaging';
import type { Profile } from '@/lib/db/schema/profiles';
import { workSchedules } from '@/lib/db/schema/schedules';
import { services } from '@/lib/db/schema/services';
import { listSchedules } from '@/lib/schedules/queries';
import { countDaysBetween, type PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

const MAX_NEW_ACCOUNT_AGE_DAYS = 30;

export const SETUP_STEPS = ['hours', 'service', 'clients', 'reminders', 'booking'] as const;
export type SetupStep = (typeof SETUP_STEPS)[number];

export const SETUP_TABLES = [
  bookingSettings,
  clients,
  messages,
  reminderSettings,
  services,
  workSchedules,
];

export function isNewAccount(
  { created_at, time_zone }: Pick<Profile, 'created_at' | 'time_zone'>,
  today: PlainDate,
): boolean {
  const { date } = toWallClock(created_at, time_zone);
  return countDaysBetween(date, today) <= MAX_NEW_ACCOUNT_AGE_DAYS;
}

/** The server creates one schedule and the settings rows, so those count once they are updated. */
export async function listCompletedSteps(db: Db): Promise<SetupStep[]> {
  const schedules = await listSchedules(db);
  const areSettingsUpdated = gt(reminderSettings.updated_at, reminderSettings.created_at);
  const isCompleted: Record<SetupStep, boolean> = {
    hours: schedules.length > 1 || schedules.some((row) => row.updated_at > row.created_at),
    service: await hasRow(db, services),
    clients: await hasRow(db, clients),
    reminders:
      (await hasRow(db, reminderSettings, areSettingsUpdated)) ||
      (await hasRow(db, messages, eq(messages.kind, 'reminder'))),
    booking: await hasRow(db, bookingSettings, eq(bookingSettings.enabled, true)),
  };
  return SETUP_STEPS.filter((step) => isCompleted[step]);
}
