import { APIError as LlmApiError } from 'openai';
import { pino, type DestinationStream, type Logger } from 'pino';

interface SerializedError {
  type: string;
  code?: unknown;
  origin?: string;
  cause?: SerializedError;
}

function getErrorCode(error: Error): unknown {
  // An LLM error's `code` is copied from the upstream body, so its HTTP status is used instead.
  if (error instanceof LlmApiError) return error.status;
  return 'code' in error ? error.code : undefined;
}

function getTopStackFrame({ message, stack = '' }: Error): string | undefined {
  // A stack starts with the message, whose lines can look like frames.
  const lines = stack.split('\n').slice(message.split('\n').length);
  return lines.find((line) => line.startsWith('    at '))?.trim();
}

/** An allowlist: the messages and properties of library errors quote bodies and SQL parameters. */
function serializeError(error: unknown): SerializedError {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: getErrorCode(error),
    origin: getTopStackFrame(error),
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Log an error as `{ err }` with a message of your own, or pino copies the error's message. */
export function createLogger(destination?: DestinationStream): Logger {
  return pino(
    {
      base: null,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (level) => ({ level }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
