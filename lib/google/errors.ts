import { isAxiosError } from 'axios';

import { ApiError, toApiError } from '@/lib/api/api-error';

/** The owner withdrew access, or the refresh token expired. Only connecting again resolves it. */
export class GoogleAccessRevokedError extends ApiError {
  override name = 'GoogleAccessRevokedError';

  constructor() {
    super('google_access_revoked', 403);
  }
}

/** The `error` member of a Google API's error response. */
interface GoogleErrorBody {
  status?: string;
  errors?: { reason?: string }[];
  details?: { reason?: string }[];
}

/** An error response from a Google API. */
export class GoogleApiError extends ApiError {
  override name = 'GoogleApiError';
  /** The canonical status and each reason, such as FAILED_PRECONDITION or storageQuotaExceeded. */
  readonly reasons: string[];

  constructor(httpStatus: number, { status, errors = [], details = [] }: GoogleErrorBody = {}) {
    super('google_unavailable', httpStatus);
    this.reasons = [{ reason: status }, ...errors, ...details].flatMap(
      ({ reason }) => reason ?? [],
    );
  }
}

export function hasGoogleStatus(error: unknown, httpStatus: number): boolean {
  return error instanceof GoogleApiError && error.status === httpStatus;
}

export function toGoogleError(error: unknown): unknown {
  if (!isAxiosError<{ error?: GoogleErrorBody } | null>(error) || !error.response) {
    return toApiError(error);
  }
  return new GoogleApiError(error.response.status, error.response.data?.error);
}
