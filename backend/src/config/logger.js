import pino from "pino";

// Errors carry users' data in their other properties (a failing row, a raw body), so only these are logged.
function describeError(error) {
  if (!(error instanceof Error)) return { message: String(error) };
  // PostgreSQL's class 22, "data exception", quotes the offending value in its message.
  const quotesData = /^22...$/.test(error.code);
  return {
    type: error.constructor.name,
    code: error.code,
    message: quotesData ? `Data exception in ${error.routine}` : error.message,
    stack: error.stack?.match(/^ {4}at .*$/gm)?.join("\n")
  };
}

export function createLogger(level, destination) {
  return pino(
    { level, timestamp: pino.stdTimeFunctions.isoTime, serializers: { err: describeError, error: describeError } },
    destination
  );
}
