import { CatalogMissingError } from '~/db/storage';

import { MissingCatalog } from './MissingCatalog';
import { RefreshPlaylistButton } from './RefreshPlaylistButton';
import { ReadError } from '../common/ReadError';

/** The error state of a catalog query. A refresh replaces a missing or damaged catalog. */
export function CatalogError({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  if (error instanceof CatalogMissingError) return <MissingCatalog />;
  return (
    <ReadError onRetry={onRetry}>
      <RefreshPlaylistButton />
    </ReadError>
  );
}
