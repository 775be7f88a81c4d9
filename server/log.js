import pino from 'pino';

// Drizzle's wrapper lists a query's parameters and mail servers quote addresses,
// so only the root cause is logged, without them.
export function describeError(error) {
  if (error.cause) {
    return describeError(error.cause);
  }
  return {
    code: error.code,
    stack: String(error.stack ?? error).replace(/[^\s/]+@\S+/g, '[address]'),
  };
}

export const createLog = (level, destination) =>
  pino({ level, serializers: { err: describeError } }, destination);
