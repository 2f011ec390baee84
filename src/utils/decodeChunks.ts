/**
 * Decodes text, including characters that span chunks, and removes a byte order mark. `encoding` is
 * a `TextDecoder` label, and defaults to UTF-8.
 */
export async function* decodeChunks(
  chunks: AsyncIterable<Uint8Array>,
  encoding?: string
): AsyncGenerator<string> {
  const decoder = new TextDecoder(encoding);
  for await (const chunk of chunks) yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

/** Returns the whole UTF-8 text as one string, so it is for small files only. */
export async function decodeAllChunks(chunks: AsyncIterable<Uint8Array>): Promise<string> {
  let text = '';
  for await (const part of decodeChunks(chunks)) text += part;
  return text;
}
