export type DiagnosticEntry = {
  loggedAt: string;
  operation: string;
  errorName: string;
  errorCode: string | null;
  frames: string[];
};

const MAX_ENTRY_COUNT = 100;
const MAX_FRAME_COUNT = 12;

const IDENTIFIER_PATTERN = /^[\w.-]{1,60}$/;
// V8 and Hermes print `at name (location:line:column)`, and V8 omits an anonymous function's name.
const FRAME_PATTERN = /^\s*at (?:(?:async |new )?([\w$.<>?]+) \()?.*:(\d+):(\d+)\)?$/;

const entries: DiagnosticEntry[] = [];

/**
 * Records `error` in memory. `operation` must be a literal such as `deleteCatalogFile`. Messages
 * and file locations are never recorded, because they can hold a URL, a password or a title.
 */
export function logError(operation: string, error: unknown): void {
  const { name, code, message, stack } = Object(error) as Record<string, unknown>;
  entries.push({
    loggedAt: new Date().toISOString(),
    operation,
    errorName: parseIdentifier(name) ?? typeof error,
    errorCode: parseIdentifier(code),
    frames: typeof stack === 'string' ? parseFrames(stack.replace(String(message), '')) : [],
  });
  if (entries.length > MAX_ENTRY_COUNT) entries.shift();
}

/** For a failure that can recur on every row of an import, and would evict all other entries. */
export function logErrorOnce(operation: string, error: unknown): void {
  if (!entries.some((entry) => entry.operation === operation)) logError(operation, error);
}

/** Returns a `catch` handler for a failure that needs no other handling. */
export function createErrorLogger(operation: string): (error: unknown) => undefined {
  return (error) => void logError(operation, error);
}

/** Returns the oldest entry first. */
export function listDiagnosticEntries(): DiagnosticEntry[] {
  return [...entries];
}

function parseIdentifier(value: unknown): string | null {
  return typeof value === 'string' && IDENTIFIER_PATTERN.test(value) ? value : null;
}

function parseFrames(stack: string): string[] {
  return stack
    .split('\n')
    .map((line) => FRAME_PATTERN.exec(line))
    .filter((match) => match !== null)
    .slice(0, MAX_FRAME_COUNT)
    .map(([, functionName = 'anonymous', line, column]) => `${functionName}:${line}:${column}`);
}
