import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { t } from '@/lib/i18n';

export const LEAD_TIME_CHOICES_MIN = [
  ...[0.5, 1, 2, 3, 4, 6, 12].map((hours) => hours * minutesInHour),
  ...[1, 2, 3, 7].map((days) => days * minutesInDay),
];

export function formatLeadTime(leadTimeMin: number): string {
  if (leadTimeMin % minutesInDay === 0) {
    return t('reminders.leadTime.days', { count: leadTimeMin / minutesInDay });
  }
  if (leadTimeMin % minutesInHour === 0) {
    return t('reminders.leadTime.hours', { count: leadTimeMin / minutesInHour });
  }
  return t('reminders.leadTime.minutes', { minutes: leadTimeMin });
}
