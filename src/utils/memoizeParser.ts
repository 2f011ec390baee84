const MAX_CACHED_TEXT_LENGTH = 300;

/**
 * Caches the results of `parseText`, for text that recurs throughout an import. Unlike lodash's
 * `memoize`, it has a bounded size. `parseText` must not return undefined.
 */
export function memoizeParser<Result>(
  parseText: (text: string) => Result,
  maxEntryCount = 1000
): (text: string) => Result {
  const resultsByText = new Map<string, Result>();
  return (text) => {
    let result = resultsByText.get(text);
    if (result === undefined) {
      result = parseText(text);
      if (resultsByText.size === maxEntryCount) resultsByText.clear();
      if (text.length <= MAX_CACHED_TEXT_LENGTH) resultsByText.set(text, result);
    }
    return result;
  };
}

/** Caches the last result of `parseText`, for text that repeats in runs and is too long to hash. */
export function memoizeLast<Result>(parseText: (text: string) => Result): (text: string) => Result {
  let last: { text: string; result: Result } | undefined;
  return (text) => {
    if (last?.text !== text) last = { text, result: parseText(text) };
    return last.result;
  };
}
