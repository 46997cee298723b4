import { pino, type DestinationStream, type Logger } from 'pino';

export function rootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error(String(error));
  return error.cause === undefined ? error : rootCause(error.cause);
}

/** Messages are left out: those of the database and of parsers quote what users wrote. */
function describeError(error: unknown): object {
  const { name, code, stack, message } = rootCause(error);
  return { name, code, stack: stack?.replace(message, '') };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: describeError } }, destination);
}
