import type { MatchCount } from '~/db/catalog/search';

export function formatMatchCount({ matchCount, hasMoreMatches }: MatchCount): string {
  return hasMoreMatches ? `${matchCount}+` : String(matchCount);
}
