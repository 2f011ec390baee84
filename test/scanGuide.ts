import { DEFAULT_IMPORT_LIMITS } from '~/iptv/limits';
import { createXmltvScanner } from '~/iptv/xmltv/scanner';

/** Runs the XMLTV scanner on `chunks`, and returns what it emitted. */
export function scanGuide(chunks, options = {}) {
  const channels = [];
  const programmes = [];
  const scanner = createXmltvScanner({
    limits: DEFAULT_IMPORT_LIMITS,
    languages: ['en', 'tr'],
    isProgrammeSkipped: () => false,
    onChannel: (channel) => channels.push(channel),
    onProgramme: (programme) => programmes.push(programme),
    ...options,
  });
  for (const chunk of chunks) scanner.write(chunk);
  scanner.end();
  return { channels, programmes };
}
