import { difference } from 'es-toolkit';
import { z } from 'zod';

import { createIntegerField } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { addMonths, getWeekday, type PlainDate } from '@/lib/time/plain-date';

import {
  listOccurrenceDates,
  MAX_OCCURRENCE_COUNT,
  type RecurrenceRule,
  type RecurrenceStart,
  type SeriesPlan,
} from './rule';

const MIN_OCCURRENCE_COUNT = 2;
const MAX_WEEK_INTERVAL = 52;
const DEFAULT_MONTH_COUNT = 3;
/** The server rejects an instant after the year 2999. */
const LATEST_DATE = '2998-12-31';

export interface RecurrenceFormValues {
  isEnabled: boolean;
  frequency: RecurrenceRule['frequency'];
  weekInterval: string;
  /** Null follows the start date, as does a null `endDate`. */
  weekdays: number[] | null;
  endKind: RecurrenceRule['endKind'];
  count: string;
  endDate: PlainDate | null;
  skippedDates: PlainDate[];
}

type ResolvedValues = RecurrenceFormValues & { weekdays: number[]; endDate: PlainDate };
export type RecurrenceErrors = Partial<Record<keyof RecurrenceFormValues, string>>;

interface ParsedRecurrence {
  /** Includes the skipped dates. Empty when the rule is invalid. */
  dates: PlainDate[];
  errors: RecurrenceErrors;
}

export const DEFAULT_RECURRENCE_VALUES: RecurrenceFormValues = {
  isEnabled: false,
  frequency: 'weekly',
  weekInterval: '1',
  weekdays: null,
  endKind: 'count',
  count: '6',
  endDate: null,
  skippedDates: [],
};

const ruleSchema: z.ZodType<RecurrenceRule> = z.intersection(
  z.discriminatedUnion('frequency', [
    z.object({
      frequency: z.literal('weekly'),
      weekInterval: createIntegerField(1, MAX_WEEK_INTERVAL),
      weekdays: z.array(z.number()).min(1, t('recurrence.errors.weekdayRequired')),
    }),
    z.object({ frequency: z.literal('monthly') }),
  ]),
  z.discriminatedUnion('endKind', [
    z.object({
      endKind: z.literal('count'),
      count: createIntegerField(MIN_OCCURRENCE_COUNT, MAX_OCCURRENCE_COUNT),
    }),
    z.object({ endKind: z.literal('date'), endDate: z.string() }),
  ]),
);

export function resolveDefaults(
  values: RecurrenceFormValues,
  startDate: PlainDate,
): ResolvedValues {
  return {
    ...values,
    weekdays: values.weekdays ?? [getWeekday(startDate)],
    endDate: values.endDate ?? addMonths(startDate, DEFAULT_MONTH_COUNT),
  };
}

function findEndError(dates: PlainDate[] | null): string | undefined {
  if (!dates) return t('recurrence.errors.tooManyDates', { max: MAX_OCCURRENCE_COUNT });
  if (dates.length < MIN_OCCURRENCE_COUNT) return t('recurrence.errors.tooFewDates');
  if (dates.some((date) => date > LATEST_DATE)) return t('appointments.yearOutOfRange');
  return undefined;
}

export function parseRecurrence(
  values: RecurrenceFormValues,
  start: RecurrenceStart,
): ParsedRecurrence {
  const { data: rule, error } = ruleSchema.safeParse(resolveDefaults(values, start.startDate));
  if (error) {
    const entries = error.issues.map(({ path, message }) => [path.join('.'), message] as const);
    return { dates: [], errors: Object.fromEntries(entries) };
  }
  const dates = listOccurrenceDates(rule, start);
  const endError = findEndError(dates);
  if (!dates || endError) {
    return { dates: [], errors: { [rule.endKind === 'count' ? 'count' : 'endDate']: endError } };
  }
  const isEveryDateSkipped = difference(dates, values.skippedDates).length === 0;
  const errors = isEveryDateSkipped ? { skippedDates: t('recurrence.errors.allSkipped') } : {};
  return { dates, errors };
}

/** Its output is null when the appointment does not repeat. */
export function createRecurrenceSchema(
  start: RecurrenceStart,
): z.ZodType<SeriesPlan | null, RecurrenceFormValues> {
  return z.custom<RecurrenceFormValues>().transform((values, context) => {
    if (!values.isEnabled) return null;
    const { dates, errors } = parseRecurrence(values, start);
    for (const message of Object.values(errors)) context.addIssue(message);
    return { frequency: values.frequency, dates: difference(dates, values.skippedDates) };
  });
}
