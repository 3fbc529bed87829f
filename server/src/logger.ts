import { DrizzleQueryError } from 'drizzle-orm';
import { pino, type DestinationStream, type Logger } from 'pino';

import type { Config } from './config';

interface LoggedError {
  type: string;
  code?: unknown;
  stack?: string;
}

/** Keeps only the name, code and stack: query errors also carry bound parameters and row values. */
function serializeError(error: unknown): LoggedError {
  if (error instanceof DrizzleQueryError) return serializeError(error.cause);
  if (!(error instanceof Error)) return { type: typeof error };
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(level: Config['LOG_LEVEL'], destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
