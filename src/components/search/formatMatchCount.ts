import { MATCH_BATCH_SIZE } from '~/db/catalog/search';

/** Counting stops at `MATCH_BATCH_SIZE`. */
export function formatMatchCount(matchCount: number): string {
  return matchCount < MATCH_BATCH_SIZE ? String(matchCount) : `${matchCount}+`;
}
