import type { CatalogSourceContext, CatalogSourceResult } from './catalogSource';
import { readM3uSource } from './readM3uSource';
import { readXtreamSource } from './readXtreamSource';

export function readCatalogSource(context: CatalogSourceContext): Promise<CatalogSourceResult> {
  return context.playlist.type === 'api' ? readXtreamSource(context) : readM3uSource(context);
}
