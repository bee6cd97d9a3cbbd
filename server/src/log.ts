import { pino, type DestinationStream, type Logger } from 'pino';

/** Keeps only named fields: PostgreSQL errors carry row values, and HTTP errors carry bodies. */
function serializeError(error: NodeJS.ErrnoException): object {
  return { type: error.name, code: error.code, stack: error.stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
