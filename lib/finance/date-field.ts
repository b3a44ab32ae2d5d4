import { z } from 'zod';

import { t } from '@/lib/i18n';

import { ALL_TIME } from './period';

/** A phone's date picker offers years that the server rejects. */
export const dateField = z
  .string()
  .refine(
    (date) => ALL_TIME.startDate <= date && date <= ALL_TIME.endDate,
    t('finance.errors.date'),
  );
