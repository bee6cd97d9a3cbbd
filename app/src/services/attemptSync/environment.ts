import { SECOND_MS } from '@ankpath/core/rules/time';
import { addJitter } from '../api/apiClient';
import { ApiError } from '../api/apiError';

const MAX_BACKOFF_MS = 10 * SECOND_MS;

/** The part of AsyncStorage that is used here. `setMany` and `removeMany` are atomic. */
export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export type CancelTimer = () => void;

export interface SyncEnvironment {
  clock: { getTimeMs(): number };
  storage: KeyValueStorage;
  startTimer(callback: () => void, delayMs: number): CancelTimer;
  /** From 0 up to 1. */
  getRandom(): number;
  reportError(error: unknown): void;
}

/** The wait that the server asked for, or 0. */
export function getRetryAfterMs(error: unknown): number {
  return error instanceof ApiError ? (error.retryAfterMs ?? 0) : 0;
}

/** Exponential back-off with jitter, never shorter than the reply's Retry-After. */
export function getRetryDelayMs(error: unknown, failureCount: number, random: number): number {
  const backoffMs = Math.min(SECOND_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
  return addJitter(Math.max(backoffMs, getRetryAfterMs(error)), random);
}
