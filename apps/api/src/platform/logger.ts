import { pino, type DestinationStream, type Logger } from 'pino';

/** A database error's other properties quote the failing row, which may hold a hash or a position. */
export function describeError({ name, message, code, stack }: NodeJS.ErrnoException): object {
  return { name, message, code, stack };
}

export function createLogger(level: string, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: describeError } }, destination);
}
