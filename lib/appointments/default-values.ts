import type { Db } from '@/lib/db/database';
import type { Service } from '@/lib/db/schema/services';
import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';
import { getProfile } from '@/lib/profile/profile';
import { listSchedules } from '@/lib/schedules/queries';
import type { Instant } from '@/lib/time/instant';
import type { PlainDate } from '@/lib/time/plain-date';
import { toInstant, toWallClock } from '@/lib/time/zoned-time';
import type { Workspace } from '@/lib/workspace/types';

import {
  type AppointmentFormValues,
  buildAppointmentFormValues,
  sumServices,
} from './appointment-form';
import { findFreeTimes } from './free-times';
import { type AppointmentSummary, findAppointmentSummary, findLatestAppointment } from './queries';

const FALLBACK_START_TIME = '09:00';

export type AppointmentEditorParams = {
  /** The appointment to edit. The other parameters describe a new one. */
  appointmentId?: string;
  /** An appointment whose client, services and schedule are booked again. */
  templateId?: string;
  clientId?: string;
  scheduleId?: string;
  startAt?: Instant;
  /** Without `startAt`, the first free time of this date is proposed. Defaults to today. */
  date?: PlainDate;
};

/** Omits archived services, and those whose currency has since changed from the first one's. */
function getRebookableServices(appointment: AppointmentSummary | null): Service[] {
  const services = appointment?.services.filter((service) => !service.archived) ?? [];
  return services.filter((service) => service.currency === services[0]?.currency);
}

export async function listLatestServices(db: Db, clientId: string): Promise<Service[]> {
  return getRebookableServices(await findLatestAppointment(db, clientId));
}

async function chooseScheduleId(db: Db, preferredId: string | undefined): Promise<string> {
  const schedules = (await listSchedules(db)).filter((schedule) => !schedule.archived);
  return (schedules.find(({ id }) => id === preferredId) ?? schedules[0])?.id ?? '';
}

async function buildNewValues(
  workspace: Workspace,
  params: AppointmentEditorParams,
  locale: string,
): Promise<AppointmentFormValues> {
  const { db, getDeviceTime } = workspace.store;
  const { base_currency, time_zone } = await getProfile(db);
  const template = params.templateId ? await findAppointmentSummary(db, params.templateId) : null;
  const clientId = template?.client_id ?? params.clientId ?? '';
  const services = template
    ? getRebookableServices(template)
    : await listLatestServices(db, clientId);
  const scheduleId = await chooseScheduleId(db, template?.schedule_id ?? params.scheduleId);
  const values = {
    ...sumServices(services, base_currency, locale),
    client_id: clientId,
    schedule_id: scheduleId,
    note: '',
  };
  if (params.startAt) return { ...values, start_at: params.startAt };

  const now = new Date(getDeviceTime()).toISOString();
  const date = params.date ?? toWallClock(now, time_zone).date;
  const durationMin = Number(values.duration);
  const freeTimes = await findFreeTimes(workspace, { scheduleId, date, durationMin, now });
  const freeStart = freeTimes?.date === date ? freeTimes.starts[0] : undefined;
  return { ...values, start_at: freeStart ?? toInstant(date, FALLBACK_START_TIME, time_zone) };
}

export async function loadDefaultValues(
  workspace: Workspace,
  params: AppointmentEditorParams,
  locale: string,
): Promise<AppointmentFormValues> {
  if (!params.appointmentId) return buildNewValues(workspace, params, locale);
  const appointment = await findAppointmentSummary(workspace.store.db, params.appointmentId);
  if (!appointment) throw new UserFacingError(t('errors.rowDeleted'));
  return buildAppointmentFormValues(appointment, locale);
}
