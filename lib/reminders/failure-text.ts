import { t } from '@/lib/i18n';
import type { Integrations } from '@/lib/settings/integrations';
import { en } from '@/locales/en';

function isTranslatedError(error: string): error is keyof typeof en.reminders.failures {
  return error in en.reminders.failures;
}

/** Returns the owner's words for a code in `messages.error`. */
export function describeFailure(error: string, { sms_daily_limit }: Integrations): string {
  if (error === 'sms_limit_reached' && sms_daily_limit !== undefined) {
    return t('reminders.smsLimitReached', { limit: sms_daily_limit });
  }
  return t(`reminders.failures.${isTranslatedError(error) ? error : 'unknown'}`);
}
