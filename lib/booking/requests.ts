import { eq } from 'drizzle-orm';
import { keyBy } from 'es-toolkit';

import { type AppointmentSummary, listAppointmentSummaries } from '@/lib/appointments/queries';
import { hasClientHistory } from '@/lib/clients/history';
import type { Db } from '@/lib/db/database';
import { findRow } from '@/lib/db/find-row';
import { type Appointment, appointments } from '@/lib/db/schema/appointments';
import { bookingRequests } from '@/lib/db/schema/booking';
import { type Client, clients } from '@/lib/db/schema/clients';
import { isAnyOf } from '@/lib/db/sql';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import type { Writer } from '@/lib/sync/writer';

const IS_PENDING = eq(appointments.status, 'pending_online');

export type RequestAnswer = 'booked' | 'cancelled';
export type AnswerChannel = 'telegram' | 'email' | 'hand';

export interface PendingRequest {
  appointment: AppointmentSummary;
  /** Undefined when the client has been deleted. */
  client: Client | undefined;
  isNewClient: boolean;
  /** The address that the visitor typed, else the client's. */
  email: string | null;
}

export function countPendingRequests(db: Db): Promise<number> {
  return db.$count(appointments, IS_PENDING);
}

export async function listPendingRequests(db: Db): Promise<PendingRequest[]> {
  const pending = await listAppointmentSummaries(db, { filter: IS_PENDING });
  const ids = pending.map(({ id }) => id);
  const clientIds = pending.map(({ client_id }) => client_id);
  const requestRows = await db
    .select()
    .from(bookingRequests)
    .where(isAnyOf(bookingRequests.id, ids));
  const clientRows = await db.select().from(clients).where(isAnyOf(clients.id, clientIds));
  const requestsById = keyBy(requestRows, ({ id }) => id);
  const clientsById = keyBy(clientRows, ({ id }) => id);

  return pending.map((appointment) => {
    const request = requestsById[appointment.id];
    const client = clientsById[appointment.client_id];
    return {
      appointment,
      client,
      isNewClient: request?.created_client_id === appointment.client_id,
      email: request?.email ?? client?.email ?? null,
    };
  });
}

/** Predicts the route that the server takes once the answer has synced. */
export function getAnswerChannel(request: PendingRequest, hasTelegram: boolean): AnswerChannel {
  const chatId = request.appointment.telegram_chat_id ?? request.client?.telegram_chat_id;
  if (hasTelegram && chatId) return 'telegram';
  return request.email ? 'email' : 'hand';
}

/** Refuses when a pull has cancelled or moved the request since the owner saw `appointment`. */
export async function answerRequest(
  writer: Writer,
  appointment: Appointment,
  status: RequestAnswer,
): Promise<void> {
  const current = await findRow(writer.db, appointments, appointment.id);
  if (current?.status !== 'pending_online' || current.start_at !== appointment.start_at) {
    throw new UserFacingError(t('booking.requests.changed'));
  }
  await writer.updateRow(appointments, appointment.id, { status });
}

/** Also deletes the client that the request created, unless that client has other history. */
export async function deleteRequestAsSpam(writer: Writer, appointmentId: string): Promise<void> {
  const request = await findRow(writer.db, bookingRequests, appointmentId);
  await writer.deleteRows(appointments, [appointmentId]);
  const clientId = request?.created_client_id;
  if (clientId && !(await hasClientHistory(writer.db, clientId))) {
    await writer.deleteRows(clients, [clientId]);
  }
}
