import { isAxiosError } from 'axios';

interface ErrorBody {
  error?: string;
  detail?: string;
  server_time?: string;
  epoch?: number;
}

/** A failed request. `code` is the server's error code, or `network` or `timeout`. */
export class ApiError extends Error {
  override name = 'ApiError';

  constructor(
    readonly code: string,
    readonly status: number | null = null,
    readonly body: ErrorBody = {},
  ) {
    super(body.detail ? `${code}: ${body.detail}` : code);
  }
}

export function toApiError(error: unknown): unknown {
  if (!isAxiosError<ErrorBody | null>(error)) return error;
  if (!error.response) return new ApiError(error.code === 'ETIMEDOUT' ? 'timeout' : 'network');
  const body = error.response.data ?? {};
  return new ApiError(body.error ?? 'internal_error', error.response.status, body);
}

export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && error.status === null;
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
