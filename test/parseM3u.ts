import { createPasswordMasker } from '~/iptv/credentials';
import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';
import { createM3uEntryMapper } from '~/iptv/m3u/entryMapper';
import { createM3uParser } from '~/iptv/m3u/parser';

export function parseM3uChunks(chunks, limits = DEFAULT_IMPORT_LIMITS) {
  const entries = [];
  const parser = createM3uParser(limits, (entry) => entries.push(entry));
  for (const chunk of chunks) parser.write(chunk);
  return { ...parser.end(), entries };
}

export function parseM3uLines(...lines) {
  return parseM3uChunks([lines.join('\n')]);
}

/** Returns the catalog entries of `text`, with null for each entry that is no item. */
export function mapM3u(text, credentials = null) {
  const { entries, headerAttributes } = parseM3uChunks([text]);
  const mapEntry = createM3uEntryMapper(createPasswordMasker(credentials));
  return entries.map((entry) => mapEntry(entry, headerAttributes));
}
