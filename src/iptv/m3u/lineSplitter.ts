import { assertWithinLimit, createLimitError, type ImportLimits } from '../limits';

export type TextSink = {
  /** Accepts the next chunk of text, cut at any index. */
  write(text: string): void;
  end(): void;
};

// A list that was saved from a terminal has these around names and URLs.
const COLOR_CODE_PATTERN = /\x1b\[[\d;]*[mK]/g;

/** Calls `onLine` with each trimmed, non-blank line. Lines end in LF, CRLF or CR. */
export function createLineSplitter(limits: ImportLimits, onLine: (line: string) => void): TextSink {
  let partialLine = '';

  function emitLine(rawLine: string): void {
    if (rawLine.length > limits.maxLineLength)
      throw createLimitError(limits, 'maxLineLength', rawLine.length);
    const text = rawLine.includes('\x1b') ? rawLine.replace(COLOR_CODE_PATTERN, '') : rawLine;
    // `trim` also removes a byte order mark.
    const line = text.trim();
    if (line !== '') onLine(line);
  }

  return {
    write(text) {
      const lines = text
        .replaceAll('\r', '\n')
        .replaceAll('\t', ' ')
        .replaceAll('\u00a0', ' ')
        .split('\n');
      lines[0] = partialLine + lines[0];
      partialLine = lines.pop() ?? '';
      lines.forEach(emitLine);
      assertWithinLimit(limits, 'maxLineLength', partialLine.length);
    },
    end() {
      emitLine(partialLine);
    },
  };
}
