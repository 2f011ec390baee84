import type { Movie, Series } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { joinCaption } from '~/utils/text';

/** A label describes one version, and the provider's name already includes it. */
export function getCaptionLabel(item: Movie | Series): string | null {
  return item.versions.count === 1 && item.title === item.cleanName ? item.label : null;
}

export function formatItemCaption({ t }: Translator, item: Movie | Series): string {
  const seasonCount = item.kind === 'series' ? item.seasonCount : 0;
  return joinCaption([
    item.year,
    getCaptionLabel(item),
    seasonCount > 0 && t('catalog.seasonCount', { count: seasonCount }),
  ]);
}
