import type { Translator } from '~/i18n/translator';
import { SPECIALS_SEASON } from '~/iptv/types';

/** Most series have one special at most, so the first has no number. */
export function formatEpisodeCode(
  { t }: Pick<Translator, 't'>,
  { season, number }: { season: number; number: number }
): string {
  if (season !== SPECIALS_SEASON) return t('common.episodeCode', { season, number });
  return number > 1 ? t('details.numberedSpecial', { number }) : t('details.special');
}
