import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

export type InspectOptions = {
  sourceUrl?: string;
  username?: string;
  password?: string;
  textEncoding?: string;
  epgUrl?: string;
  now: Date;
  search?: string;
  dataDirectory?: string;
  isSummary: boolean;
  favoriteIds: string[];
  lockedCategoryNames: string[];
};

export class UsageError extends Error {}

// npm runs scripts in the project's root, and records the caller's directory in INIT_CWD.
const resolvePath = (filePath: string) => path.resolve(process.env.INIT_CWD ?? '.', filePath);

function toUrl(fileOrUrl: string): string {
  return fileOrUrl.includes('://') ? fileOrUrl : pathToFileURL(resolvePath(fileOrUrl)).href;
}

function toCanonicalLabel(label: string): string {
  try {
    return new TextDecoder(label).encoding;
  } catch (cause) {
    throw new UsageError(`--encoding=${label} is not a TextDecoder label`, { cause });
  }
}

export function parseOptions(args: string[]): InspectOptions {
  const {
    values,
    positionals: [source],
  } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      username: { type: 'string' },
      password: { type: 'string' },
      encoding: { type: 'string' },
      epg: { type: 'string' },
      now: { type: 'string' },
      search: { type: 'string' },
      'data-directory': { type: 'string' },
      summary: { type: 'boolean', default: false },
      favorite: { type: 'string', multiple: true, default: [] },
      lock: { type: 'string', multiple: true, default: [] },
    },
  });
  const now = values.now ? new Date(values.now) : new Date();
  if (Number.isNaN(now.getTime())) throw new UsageError(`--now=${values.now} is not an ISO time`);

  return {
    sourceUrl: source && toUrl(source),
    username: values.username,
    password: values.password,
    textEncoding: values.encoding && toCanonicalLabel(values.encoding),
    epgUrl: values.epg && toUrl(values.epg),
    now,
    search: values.search,
    dataDirectory: values['data-directory'] && resolvePath(values['data-directory']),
    isSummary: values.summary,
    favoriteIds: values.favorite,
    lockedCategoryNames: values.lock,
  };
}
