import type { Movie, Series } from '~/db/catalog/items';
import type { Translator } from '~/i18n/translator';
import { joinCaption } from '~/utils/text';

export function formatItemCaption({ t }: Translator, item: Movie | Series): string {
  const seasonCount = item.kind === 'series' ? item.seasonCount : 0;
  // A label describes one version, and the provider's name already includes it.
  const needsLabel = item.versions.count === 1 && item.title === item.cleanName;
  return joinCaption([
    item.year,
    needsLabel && item.label,
    seasonCount > 0 && t('catalog.seasonCount', { count: seasonCount }),
  ]);
}
