import { z } from 'zod';

import { createTextField, MAX_NAME_LENGTH, MAX_SHORT_TEXT_LENGTH } from '@/lib/forms/fields';
import { t } from '@/lib/i18n';
import { isSupportedTimeZone } from '@/lib/time/supported-time-zone';

export const profileSchema = z.object({
  business_name: createTextField(MAX_NAME_LENGTH),
  business_address: createTextField(MAX_SHORT_TEXT_LENGTH),
  time_zone: z.string().refine(isSupportedTimeZone, t('settings.business.unsupportedTimeZone')),
  region: z.string(),
});
