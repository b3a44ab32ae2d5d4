import { markVisitorsStale } from '@/lib/clients/derived-rows';
import type { Db } from '@/lib/db/database';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { type LedgerEntry, postingTimeZones } from '@/lib/db/schema/balances';
import { profiles } from '@/lib/db/schema/profiles';
import { isAnyOf } from '@/lib/db/sql';
import { type NewMovement, replaceMovements } from '@/lib/stock/derived-rows';
import { toMilli } from '@/lib/stock/quantity';
import type { PlainDate } from '@/lib/time/plain-date';
import { toWallClock } from '@/lib/time/zoned-time';

import { replaceLedgerEntries } from './ledger';

type DatedAppointment = Appointment & { date: PlainDate };

export function canChargeFee({ status }: Pick<Appointment, 'status'>): boolean {
  return status === 'no_show' || status === 'cancelled';
}

export function getAppointmentFee(appointment: Appointment): number {
  return canChargeFee(appointment) ? appointment.fee_minor : 0;
}

export function getAppointmentCharge(appointment: Appointment): number {
  if (appointment.status === 'completed') return appointment.price_minor;
  return getAppointmentFee(appointment);
}

function buildEntry(appointment: DatedAppointment): LedgerEntry {
  return {
    source_id: appointment.id,
    client_id: appointment.client_id,
    kind: appointment.status === 'completed' ? 'appointment' : 'fee',
    date: appointment.date,
    occurred_at: appointment.start_at,
    currency: appointment.currency,
    amount_minor: getAppointmentCharge(appointment),
  };
}

function buildMaterialMovements(appointment: DatedAppointment): NewMovement[] {
  if (appointment.status !== 'completed') return [];
  return appointment.materials.map((material, index) => ({
    source_id: appointment.id,
    line_index: index,
    product_id: material.product_id,
    kind: 'material',
    date: appointment.date,
    occurred_at: appointment.start_at,
    qty_milli: toMilli(material.qty),
    currency: appointment.currency,
  }));
}

/** Derives the appointments' charges and material movements. */
export async function refreshAppointmentPostings(db: Db, appointmentIds: string[]): Promise<void> {
  const postingTimeZone = await db.select().from(postingTimeZones).get();
  // In a first sync the profile can arrive later; refreshPostingTimeZone then posts these rows.
  if (!postingTimeZone) return;
  const rows = await db.select().from(appointments).where(isAnyOf(appointments.id, appointmentIds));
  const postedRows = rows
    .filter((row) => row.status === 'completed' || getAppointmentCharge(row) > 0)
    .map((row) => ({ ...row, date: toWallClock(row.start_at, postingTimeZone.time_zone).date }));
  const entries = postedRows.map(buildEntry);
  await markVisitorsStale(db, appointmentIds, entries);
  await replaceLedgerEntries(db, appointmentIds, entries);
  await replaceMovements(db, appointmentIds, postedRows.flatMap(buildMaterialMovements));
}

/** Dates every appointment's postings again when the profile's time zone arrives or changes. */
export async function refreshPostingTimeZone(db: Db): Promise<void> {
  const profile = await db.select({ time_zone: profiles.time_zone }).from(profiles).get();
  const postingTimeZone = await db.select().from(postingTimeZones).get();
  if (!profile || profile.time_zone === postingTimeZone?.time_zone) return;
  await db.delete(postingTimeZones);
  await db.insert(postingTimeZones).values(profile);
  const rows = await db.select({ id: appointments.id }).from(appointments);
  const appointmentIds = rows.map((row) => row.id);
  await refreshAppointmentPostings(db, appointmentIds);
}
