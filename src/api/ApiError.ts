import type { ErrorCode, FieldError } from './generated/schema';

/** The server's codes, and those of failures that happen on the device. */
export type ApiErrorCode =
  ErrorCode | 'offline' | 'network_unreachable' | 'timeout' | 'storage_failed';

interface ApiErrorOptions {
  code: ApiErrorCode;
  message: string;
  status?: number;
  fieldErrors?: FieldError[];
  retryAfterSeconds?: number;
  cause?: unknown;
}

const CONNECTION_ERROR_CODES: readonly ApiErrorCode[] = [
  'offline',
  'network_unreachable',
  'timeout',
];

export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly code: ApiErrorCode;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;
  readonly fieldErrors: FieldError[];
  readonly retryAfterSeconds: number | null;

  constructor({ code, message, status, fieldErrors, retryAfterSeconds, cause }: ApiErrorOptions) {
    super(message, { cause });
    this.code = code;
    this.status = status ?? null;
    this.fieldErrors = fieldErrors ?? [];
    this.retryAfterSeconds = retryAfterSeconds ?? null;
  }

  /** Whether the same request can succeed later without any change. */
  get isTransient(): boolean {
    if (this.status === null) return CONNECTION_ERROR_CODES.includes(this.code);
    return isTransientStatus(this.status);
  }
}

export function isTransientStatus(status: number): boolean {
  return status === 408 || status === 429 || status >= 500;
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  const message = error instanceof Error ? error.message : String(error);
  return new ApiError({ code: 'internal_error', message, cause: error });
}

export function createOfflineError(): ApiError {
  return new ApiError({ code: 'offline', message: 'The device has no network connection' });
}
