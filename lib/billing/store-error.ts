import { UserFacingError } from '@/lib/errors/user-facing-error';
import { t } from '@/lib/i18n';

/** Converts a rejection of the Billing port into an error in the owner's words. */
export function throwStoreError(cause: unknown): never {
  throw new UserFacingError(t('subscription.errors.store'), { cause });
}
