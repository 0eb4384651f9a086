import { isAxiosError, type AxiosResponse } from 'axios';

import { ApiError, toApiError } from '../ApiError';
import type { ErrorCode, FieldError } from '../generated/schema';

interface ErrorBody {
  code?: ErrorCode;
  message?: string;
  fieldErrors?: FieldError[];
}

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Axios leaves the body undecoded when the request asked for text or bytes. */
function parseErrorBody(data: unknown): ErrorBody {
  const isBinary = data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  const content = isBinary ? new TextDecoder().decode(data as ArrayBuffer) : data;
  if (typeof content !== 'string') return content ?? {};
  try {
    return (JSON.parse(content) as ErrorBody | null) ?? {};
  } catch {
    return {};
  }
}

/** The code for a response that a proxy wrote, without the API's error body. */
function getFallbackCode(status: number): ErrorCode {
  if (status === 413) return 'limit_exceeded';
  if (status === 429) return 'rate_limited';
  return status > 500 ? 'service_unavailable' : 'internal_error';
}

function parseErrorResponse({ status, data, headers }: AxiosResponse<unknown>): ApiError {
  const body = parseErrorBody(data);
  const retryAfterSeconds = Number(headers['retry-after']);
  return new ApiError({
    status,
    code: body.code ?? getFallbackCode(status),
    message: body.message ?? `The server answered with status ${status}`,
    fieldErrors: body.fieldErrors,
    retryAfterSeconds: retryAfterSeconds > 0 ? retryAfterSeconds : undefined,
  });
}

/** The result does not reference `error`, whose request holds tokens and client data. */
export function parseHttpError(error: unknown): ApiError {
  if (!isAxiosError(error)) return toApiError(error);
  if (error.response && error.response.status >= 300) return parseErrorResponse(error.response);
  const isTimeout = TIMEOUT_CODES.includes(error.code ?? '');
  return new ApiError({
    code: isTimeout ? 'timeout' : 'network_unreachable',
    message: error.message,
  });
}
