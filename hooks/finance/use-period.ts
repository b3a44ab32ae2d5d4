import { useFormatter } from '@/hooks/use-formatter';
import { useToday } from '@/hooks/use-now';
import { type Period, type PeriodChoice, resolvePeriod } from '@/lib/finance/period';

export function usePeriod(choice: PeriodChoice): Period {
  return resolvePeriod(choice, useToday(), useFormatter().firstWeekday);
}
