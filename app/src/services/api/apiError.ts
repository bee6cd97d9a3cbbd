import type { ErrorReply } from '@ankpath/core/contract/common';
import { SECOND_MS } from '@ankpath/core/rules/time';

/** `refused` is a 4xx other than 429, `busy` is a 429, and `failed` is any other bad reply. */
export type ApiErrorKind = 'offline' | 'timeout' | 'refused' | 'busy' | 'failed';

interface ApiErrorDetails extends Partial<ErrorReply> {
  status?: number;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly kind: ApiErrorKind;
  readonly status?: number;
  /** Undefined unless the reply came from the API itself, and not from a proxy. */
  readonly code?: string;
  readonly field?: string;
  readonly retryAfterMs?: number;

  constructor(kind: ApiErrorKind, details: ApiErrorDetails = {}) {
    super(details.message ?? `Request failed with kind=${kind}, status=${details.status}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = details.status;
    this.code = details.code;
    this.field = details.field;
    this.retryAfterMs = details.retryAfterMs;
  }
}

function getErrorKind(status: number): ApiErrorKind {
  if (status === 429) {
    return 'busy';
  }
  return status >= 400 && status < 500 ? 'refused' : 'failed';
}

export function createReplyError(status: number, body?: unknown, retryAfter?: unknown): ApiError {
  const { code, message, field } = (body ?? {}) as Partial<ErrorReply>;
  const retryAfterSeconds = Number(retryAfter);
  const retryAfterMs = retryAfterSeconds >= 0 ? retryAfterSeconds * SECOND_MS : undefined;
  return new ApiError(getErrorKind(status), { status, code, message, field, retryAfterMs });
}

/** `bodyText` is JSON if the API replied, and may be anything if a proxy did. */
export function createDownloadError(status: number, bodyText: string): ApiError {
  try {
    return createReplyError(status, JSON.parse(bodyText));
  } catch {
    return new ApiError('failed', { status });
  }
}

/** Whether no reply arrived. */
export function isConnectionError(error: unknown): boolean {
  return error instanceof ApiError && (error.kind === 'offline' || error.kind === 'timeout');
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}
