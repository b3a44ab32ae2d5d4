import { ApiError } from '@/lib/api/api-error';
import { t } from '@/lib/i18n';
import { en } from '@/locales/en';

import { UserFacingError } from './user-facing-error';

/** expo-sqlite reports SQLITE_FULL only in its message, and Drizzle wraps that error as `cause`. */
function isDiskFullError(error: unknown): boolean {
  if (error instanceof Error && error.cause) return isDiskFullError(error.cause);
  return String(error).includes('database or disk is full');
}

function isTranslatedCode(code: string): code is keyof typeof en.errors.api {
  return code in en.errors.api;
}

/** Returns the owner's words for `error`, without codes, ids or stack traces. */
export function describeError(error: unknown): string {
  if (error instanceof UserFacingError) return error.message;
  if (error instanceof ApiError) {
    return t(`errors.api.${isTranslatedCode(error.code) ? error.code : 'internal_error'}`);
  }
  return t(isDiskFullError(error) ? 'errors.storageFull' : 'errors.unexpected');
}

export function isUnexpectedError(error: unknown): boolean {
  return !(error instanceof UserFacingError || error instanceof ApiError || isDiskFullError(error));
}
