import {
  buildPath,
  hasQueryInput,
  SERVER_TIME_HEADER,
  type Route,
  type RouteArguments,
} from '@ankpath/core/contract/route';
import { MINUTE_MS, SECOND_MS } from '@ankpath/core/rules/time';
import axios, { AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { ExamClock } from '../examClock';
import { ApiError, createReplyError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 30 * MINUTE_MS;
const MAX_OVERLOAD_WAIT_MS = 30 * SECOND_MS;

export interface ApiClientOptions {
  getBaseUrl(): string;
  getToken(): string | null;
  prepareClockCorrection?: ExamClock['prepareCorrection'];
  /** Receives the token that was refused, which may no longer be the current one. */
  onUnauthorized?(token: string): void;
  onReachability?(isReachable: boolean): void;
}

export interface CallOptions {
  signal?: AbortSignal;
  /** The body of an upload route. */
  file?: { formPart: Blob };
  /** `fraction` runs from 0 to 1. */
  onUploadProgress?(fraction: number): void;
  /** The total wait across retries of an overload refusal. 0 leaves retrying to the caller. */
  maxOverloadWaitMs?: number;
}

export interface ApiClient {
  /** Returns the reply's JSON, or throws ApiError. */
  call<Path extends string, Input, Reply>(
    route: Route<Path, Input, Reply>,
    args?: RouteArguments<Path, NoInfer<Input>> & CallOptions,
  ): Promise<Reply>;
}

interface CallArguments extends CallOptions {
  params?: Record<string, string>;
  input?: unknown;
}

function buildBody(route: Route, { file, input }: CallArguments): unknown {
  if (file) {
    const form = new FormData();
    form.append('file', file.formPart);
    return form;
  }
  // Without a body, Android sends a form content type that the server does not accept.
  return hasQueryInput(route) ? undefined : (input ?? {});
}

function buildRequest(route: Route, args: CallArguments): AxiosRequestConfig {
  const { onUploadProgress } = args;
  return {
    method: route.method,
    url: buildPath(route.path, args.params),
    params: hasQueryInput(route) ? args.input : undefined,
    data: buildBody(route, args),
    signal: args.signal,
    timeout: route.upload ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
    onUploadProgress: onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
  };
}

/** Between one and two times `delayMs`, so that refused phones do not all return together. */
export function addJitter(delayMs: number, random: number = Math.random()): number {
  return delayMs * (1 + random);
}

export function createApiClient(options: ApiClientOptions): ApiClient {
  async function sendRequest(
    request: AxiosRequestConfig,
    token: string | null,
  ): Promise<AxiosResponse<unknown>> {
    try {
      const headers = token === null ? {} : { Authorization: `Bearer ${token}` };
      return await axios.request({ ...request, baseURL: options.getBaseUrl(), headers });
    } catch (error) {
      if (!axios.isAxiosError(error) || error.code === AxiosError.ERR_CANCELED) {
        throw error;
      }
      if (error.code === AxiosError.ETIMEDOUT) {
        throw new ApiError('timeout');
      }
      options.onReachability?.(false);
      throw new ApiError('offline');
    }
  }

  /** Returns null if `response` is a success. */
  function inspectResponse(
    response: AxiosResponse<unknown>,
    token: string | null,
    correctClock?: (serverMs: number) => void,
  ): ApiError | null {
    const { status, headers, data } = response;
    const serverMs = Number(headers[SERVER_TIME_HEADER]);
    if (!Number.isFinite(serverMs)) {
      // A proxy or a Wi-Fi sign-in page replied. That is neither an acknowledgement nor a refusal.
      return new ApiError('failed', { status });
    }
    options.onReachability?.(true);
    correctClock?.(serverMs);
    if (status === 401 && token !== null) {
      options.onUnauthorized?.(token);
    }
    return status < 300 ? null : createReplyError(status, data, headers['retry-after']);
  }

  return {
    async call<Reply>(route: Route, args: CallArguments = {}) {
      // Read once: a retry must not be sent as a user who signed in during the wait.
      const token = route.access === 'public' ? null : options.getToken();
      let remainingWaitMs = args.maxOverloadWaitMs ?? MAX_OVERLOAD_WAIT_MS;
      while (true) {
        const correctClock = options.prepareClockCorrection?.();
        const response = await sendRequest(buildRequest(route, args), token);
        const error = inspectResponse(response, token, correctClock);
        if (error === null) {
          return response.data as Reply;
        }
        const delayMs = addJitter(error.retryAfterMs || SECOND_MS);
        remainingWaitMs -= delayMs;
        if (error.code !== 'overloaded' || remainingWaitMs < 0) {
          throw error;
        }
        await new Promise<void>(resolve => setTimeout(resolve, delayMs));
      }
    },
  };
}
