import { sumBy } from 'es-toolkit';
import { z } from 'zod';

import { createAmountField, createIntegerField, noteField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { formatAmountInput } from '@/lib/money/amount-text';
import { MIN_DURATION_MIN } from '@/lib/services/service-form';
import { addMinutes, getDurationMin, type Instant } from '@/lib/time/instant';

import { type AppointmentSummary, MAX_APPOINTMENT_DURATION_MIN } from './queries';
import type { AppointmentInput } from './save-appointment';

export const DEFAULT_DURATION_MIN = 30;
const MAX_SERVICE_COUNT = 50;

const bookedServiceSchema = z.object({
  id: z.string(),
  price_minor: z.number(),
  currency: z.string(),
  duration_min: z.number(),
});

/** A service at the price that it had when it was added to the appointment. */
export type BookedService = z.infer<typeof bookedServiceSchema>;

export interface ServiceValues {
  services: BookedService[];
  duration: string;
  price: string;
  currency: string;
}

export interface AppointmentFormValues extends ServiceValues {
  client_id: string;
  schedule_id: string;
  /** An instant, because a wall time is ambiguous in the hour that DST repeats. */
  start_at: Instant;
  note: string;
}

export const durationField = createIntegerField(MIN_DURATION_MIN, MAX_APPOINTMENT_DURATION_MIN);

/** Returns the form values that follow from choosing `services`, which share one currency. */
export function sumServices(
  services: BookedService[],
  baseCurrency: string,
  locale: string,
): ServiceValues {
  const currency = services[0]?.currency ?? baseCurrency;
  const priceMinor = sumBy(services, (service) => service.price_minor);
  return {
    services,
    duration: String(sumBy(services, (service) => service.duration_min) || DEFAULT_DURATION_MIN),
    price: formatAmountInput(priceMinor, currency, locale),
    currency,
  };
}

export function buildAppointmentFormValues(
  appointment: AppointmentSummary,
  locale: string,
): AppointmentFormValues {
  const { client_id, schedule_id, start_at, currency, note } = appointment;
  return {
    client_id,
    schedule_id,
    start_at,
    currency,
    note,
    duration: String(getDurationMin(appointment)),
    price: formatAmountInput(appointment.price_minor, currency, locale),
    services: appointment.service_ids.map((id) => ({
      id,
      currency,
      price_minor: appointment.service_prices_minor[id] ?? 0,
      duration_min: appointment.services.find((service) => service.id === id)?.duration_min ?? 0,
    })),
  };
}

export function createAppointmentSchema(
  currency: string,
  locale: string,
): z.ZodType<AppointmentInput, AppointmentFormValues> {
  return z
    .object({
      client_id: z.string().min(1, t('appointments.clientRequired')),
      services: z
        .array(bookedServiceSchema)
        .max(MAX_SERVICE_COUNT, t('appointments.tooManyServices', { max: MAX_SERVICE_COUNT }))
        .refine(
          (services) => services.every((service) => service.currency === currency),
          t('appointments.mixedCurrencies', { currency }),
        ),
      schedule_id: z.string().min(1, t('appointments.scheduleRequired')),
      start_at: z
        .string()
        .refine((start) => start >= '1900' && start < '2999', t('appointments.yearOutOfRange')),
      duration: durationField,
      price: createAmountField(currency, locale),
      currency: z.string(),
      note: noteField,
    })
    .transform(({ services, duration, price, ...values }) => ({
      ...values,
      end_at: addMinutes(values.start_at, duration),
      service_ids: services.map((service) => service.id),
      service_prices_minor: Object.fromEntries(
        services.map(({ id, price_minor }) => [id, price_minor]),
      ),
      price_minor: price,
    }));
}
