import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const WRITE_LENGTH = 64 * 1024;

/** Streams `parts` with back-pressure. Resolves when the client disconnects, too. */
export async function sendText(destination: Writable, parts: Iterable<string>): Promise<void> {
  await pipeline(joinParts(parts), destination).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}

function* joinParts(parts: Iterable<string>): Generator<string> {
  let text = '';
  for (const part of parts) {
    text += part;
    if (text.length < WRITE_LENGTH) continue;
    yield text;
    text = '';
  }
  yield text;
}
