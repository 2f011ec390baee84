import { sql } from 'drizzle-orm';

import { splitWords } from '~/iptv/searchText';
import { DAY_SEC, type ProgrammeDetails, type TimeRange } from '~/iptv/xmltv/programmes';
import { foldText, isAscii } from '~/utils/text';

import { createExactExpression } from '../catalog/matchExpressions';
import { selectValues, type Database } from '../database';
import { selectTitle } from './programmes';
import type { EpgScope } from './scope';

/** Its times are as the source states them. */
export type IndexHit = { channelPosition: number; programme: ProgrammeDetails };

type IndexQuery = {
  text: string;
  range: TimeRange;
  isReplay: boolean;
  startsInRange: boolean;
  excludedPositions: number[];
  limit: number;
};

// The rowid is `end_sec * ROWID_FACTOR + channel_position`, as `programme_search_rows` defines it.
// So the index returns hits in time order, and a query stops at its limit however many there are.
const ROWID_FACTOR = sql.raw('100000000');
const MAX_DURATION_SEC = DAY_SEC;
/** The largest time offset of a playlist. */
const MAX_OFFSET_SEC = DAY_SEC / 2;
const MAX_COMPLETION_COUNT = 100;
const MAX_WORD_COUNT = 10;
const PREFIX_TERM_PATTERN = /"([^"]+)"\*/g;

const INSERT_INDEX_ROWS = `
  INSERT INTO programme_search (rowid, tokens)
  SELECT search_id, tokens FROM (
    SELECT channel_position, ? - max(archive_duration_sec + shift_sec) AS min_end_sec
    FROM matches WHERE is_needed GROUP BY channel_position
  ) CROSS JOIN programme_search_rows USING (channel_position)
  WHERE end_sec > min_end_sec ORDER BY search_id`;

/** Indexes the titles of the matched programmes that can still be watched. */
export async function buildSearchIndex(database: Database, nowSec: number): Promise<void> {
  // By default SQLite sorts in memory, which would grow with the guide.
  await database.executeSql('PRAGMA temp_store = FILE');
  await database.executeSql(INSERT_INDEX_ROWS, [nowSec - MAX_OFFSET_SEC]);
  await database.executeSql('INSERT INTO search_words SELECT term FROM programme_search_terms');
}

/**
 * Replaces each prefix with the indexed words that it starts, because FTS5 reads every hit of a
 * prefix before it returns the first. The tokenizer folds the rest like a title, except for `ı`.
 */
async function createMatchExpression(database: Database, text: string): Promise<string> {
  const words = splitWords(text.normalize('NFC').replaceAll('ı', 'i'));
  const expression = createExactExpression(words.slice(0, MAX_WORD_COUNT));
  const completionsByTerm = new Map<string, string>();
  for (const [term, word = ''] of expression.matchAll(PREFIX_TERM_PATTERN)) {
    const prefix = foldText(word);
    // `foldText` and the tokenizer agree on Latin letters only.
    if (!isAscii(prefix)) continue;
    const rows = await database.executeSql(
      `SELECT word FROM search_words WHERE word > ? AND word < ? LIMIT ${MAX_COMPLETION_COUNT}`,
      [prefix, `${prefix}\uffff`]
    );
    if (rows.length < MAX_COMPLETION_COUNT)
      completionsByTerm.set(term, `("${[prefix, ...rows.flat()].join('" OR "')}")`);
  }
  return expression.replace(PREFIX_TERM_PATTERN, (term) => completionsByTerm.get(term) ?? term);
}

/** Lists the programmes that overlap `range` and have each word of `text` as a word prefix. */
export async function listIndexHits(
  scope: EpgScope,
  { text, range, isReplay, startsInRange, excludedPositions, limit }: IndexQuery
): Promise<IndexHit[]> {
  const matchExpression = await createMatchExpression(scope.database, text);
  if (matchExpression === '') return [];

  const position = sql`programme_search.rowid % ${ROWID_FACTOR}`;
  const hasArchive = sql`EXISTS (
    SELECT 1 FROM matches WHERE matches.channel_position = ${position} AND archive_duration_sec > 0)`;
  // iOS binds every number as REAL, and FTS5 ignores a rowid constraint that is not an INTEGER.
  const getRowid = (timeSec: number) => sql`CAST(${timeSec} AS INTEGER) * ${ROWID_FACTOR}`;
  const maxEndSec = isReplay ? range.endSec : range.endSec + MAX_DURATION_SEC;
  const rows = await scope.database.values<
    [number, number, number, string, string | null, string | null]
  >(sql`
    SELECT channel_position, start_sec, end_sec, ${selectTitle(scope)}, catchup_id,
      coalesce(translations->${scope.language}->>'description', description)
    FROM programme_search CROSS JOIN programmes
      ON channel_position = ${position} AND start_sec = (
        SELECT max(start_sec) FROM programmes
        WHERE channel_position = ${position} AND start_sec < programme_search.rowid / ${ROWID_FACTOR})
    WHERE programme_search MATCH ${matchExpression}
      AND programme_search.rowid >= ${getRowid(range.startSec + 1)}
      AND programme_search.rowid < ${getRowid(maxEndSec + 1)}
      AND ${position} NOT IN ${selectValues(excludedPositions)}
      AND ${isReplay ? hasArchive : sql`TRUE`}
      AND +start_sec >= ${startsInRange ? range.startSec : 0} AND +start_sec < ${range.endSec}
    ORDER BY programme_search.rowid ${isReplay ? sql`DESC` : sql`ASC`}
    LIMIT ${limit}`);
  return rows.map(([channelPosition, startSec, endSec, title, catchupId, description]) => ({
    channelPosition,
    programme: { startSec, endSec, title, catchupId, description },
  }));
}
