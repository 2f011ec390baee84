// Any symbol, except the two that make a flag.
const SYMBOL = '(?![\\u{1f1e6}-\\u{1f1ff}])[\\p{S}\\p{P}]\\ufe0f? ?';
// Real names start and end with these, as in `...And Then...` and `¡¡Ay!!`.
const PUNCTUATION_PATTERN = /[.…!?¡¿'"“”‘’()[\] ]|\ufe0f/g;
const LEADING_RUN_PATTERN = new RegExp(`^(?:${SYMBOL}){2,}`, 'u');
// Looking back from the end takes linear time.
const TRAILING_RUN_PATTERN = new RegExp(`$(?<=((?:${SYMBOL}){2,}))`, 'u');
const CODE_PREFIX_PATTERN = /^\W?[A-Z]{2,4}(?: [A-Z]{2,4})?(?: [-:|]|\W) ?/;
const ORDINARY_END_PATTERN = /[A-Za-z\d)\]]/;

/**
 * Providers divide a list with entries that have a run of symbols on both sides, such as
 * `### SPOR ###`. Returns the text between the runs, which can be empty, or null for other names.
 */
export function parseHeading(name: string): string | null {
  if (ORDINARY_END_PATTERN.test(name.charAt(name.length - 1))) return null;
  // `ATV ★★★★` is no rule after a prefix.
  return (
    removeSymbolRuns(name) ?? (removeSymbolRuns(name.replace(CODE_PREFIX_PATTERN, '')) || null)
  );
}

export function isHeading(name: string): boolean {
  return parseHeading(name) !== null;
}

function removeSymbolRuns(text: string): string | null {
  const leadingRun = LEADING_RUN_PATTERN.exec(text)?.[0];
  if (!isSymbolRun(leadingRun)) return null;
  const rest = text.slice(leadingRun.length);
  if (rest === '') return leadingRun.length > 3 ? '' : null;
  const trailingRun = TRAILING_RUN_PATTERN.exec(rest)?.[1];
  return isSymbolRun(trailingRun) ? rest.slice(0, -trailingRun.length).trim() : null;
}

function isSymbolRun(run: string | undefined): run is string {
  return run !== undefined && [...run.replace(PUNCTUATION_PATTERN, '')].length >= 2;
}
