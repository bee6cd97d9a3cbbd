import { randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { OverloadedError } from '../http/errors';

/** OWASP's minimum for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

/** A few seconds of hashing. A longer queue would outlast the app's request timeout. */
const MAX_QUEUED_HASHES = 200;
const OVERLOAD_RETRY_SECONDS = 3;

/** Lower case without i, l, o, 0 and 1, which are misread on a printed sheet. */
const GENERATED_PASSWORD_ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const GENERATED_PASSWORD_LENGTH = 12;

// One hash at a time per process, so that a sign-in rush leaves CPU and threads for saves.
const hashQueue = pLimit(1);

export function hashPassword(password: string): Promise<string> {
  return hashQueue(() => hash(password, ARGON2_OPTIONS));
}

/** Takes the same time without a `passwordHash`, so timing does not reveal which IDs exist. */
export async function verifyPassword(
  passwordHash: string | undefined,
  password: string,
): Promise<boolean> {
  if (hashQueue.pendingCount >= MAX_QUEUED_HASHES) {
    throw new OverloadedError(OVERLOAD_RETRY_SECONDS);
  }
  if (passwordHash === undefined) {
    await hashPassword(password);
    return false;
  }
  return hashQueue(() => verify(passwordHash, password));
}

export function generatePassword(): string {
  return Array.from({ length: GENERATED_PASSWORD_LENGTH }, () =>
    GENERATED_PASSWORD_ALPHABET.charAt(randomInt(GENERATED_PASSWORD_ALPHABET.length)),
  ).join('');
}

export interface IssuedPassword {
  password: string;
  passwordHash: string;
}

/** Await each call before the next: a sign-in then waits in the queue for at most one of them. */
export async function issuePassword(): Promise<IssuedPassword> {
  const password = generatePassword();
  return { password, passwordHash: await hashPassword(password) };
}
