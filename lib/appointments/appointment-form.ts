import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import type { Appointment } from '@/lib/db/schema/appointments';
import type { Service } from '@/lib/db/schema/services';
import type { FormatSettings } from '@/lib/format/formatter';
import { createAmountField, createIntegerField, noteField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { formatAmountInput } from '@/lib/money/amount-text';
import { MIN_DURATION_MIN } from '@/lib/services/service-form';
import { addMinutes, getDurationMin, type Interval } from '@/lib/time/instant';
import { toInstant, toWallClock, type WallClock } from '@/lib/time/zoned-time';

import { MAX_APPOINTMENT_DURATION_MIN } from './queries';
import type { AppointmentInput } from './save-appointment';

const DEFAULT_DURATION_MIN = 30;

export interface AppointmentFormValues extends WallClock {
  client_id: string;
  service_ids: string[];
  schedule_id: string;
  duration: string;
  price: string;
  currency: string;
  note: string;
}

export const durationField = createIntegerField(MIN_DURATION_MIN, MAX_APPOINTMENT_DURATION_MIN);

export function buildInterval(start: WallClock, durationMin: number, timeZone: string): Interval {
  const start_at = toInstant(start.date, start.time, timeZone);
  return { start_at, end_at: addMinutes(start_at, durationMin) };
}

/** Returns the form values that follow from choosing `services`, which share one currency. */
export function sumServices(
  services: Service[],
  baseCurrency: string,
  locale: string,
): Pick<AppointmentFormValues, 'service_ids' | 'duration' | 'price' | 'currency'> {
  const currency = services[0]?.currency ?? baseCurrency;
  const priceMinor = sumBy(services, (service) => service.price_minor);
  return {
    service_ids: services.map((service) => service.id),
    duration: String(sumBy(services, (service) => service.duration_min) || DEFAULT_DURATION_MIN),
    price: formatAmountInput(priceMinor, currency, locale),
    currency,
  };
}

export function buildAppointmentFormValues(
  appointment: Appointment,
  { locale, timeZone }: FormatSettings,
): AppointmentFormValues {
  return {
    ...toWallClock(appointment.start_at, timeZone),
    client_id: appointment.client_id,
    service_ids: appointment.service_ids,
    schedule_id: appointment.schedule_id,
    duration: String(getDurationMin(appointment)),
    price: formatAmountInput(appointment.price_minor, appointment.currency, locale),
    currency: appointment.currency,
    note: appointment.note,
  };
}

export function createAppointmentSchema(
  currency: string,
  { locale, timeZone }: FormatSettings,
): z.ZodType<AppointmentInput, AppointmentFormValues> {
  return z
    .object({
      client_id: z.string().min(1, t('appointments.clientRequired')),
      service_ids: z.array(z.string()),
      schedule_id: z.string().min(1, t('appointments.scheduleRequired')),
      date: z.string(),
      time: z.string(),
      duration: durationField,
      price: createAmountField(currency, locale),
      currency: z.string(),
      note: noteField,
    })
    .transform(({ date, time, duration, price, ...values }) => ({
      ...values,
      ...buildInterval({ date, time }, duration, timeZone),
      price_minor: price,
    }));
}
