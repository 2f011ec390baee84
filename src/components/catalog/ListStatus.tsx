import type { ReactElement } from 'react';

import type { PagedItems } from '~/data/useCatalogQuery';

import { CatalogError } from './CatalogError';
import { ScrollingStatus } from '../common/ScrollingStatus';

type Props = {
  pages: PagedItems<unknown>;
  skeleton: ReactElement;
  emptyState: ReactElement;
  children: ReactElement;
};

/** Renders `children` once `pages` has items, and the loading, error or empty state otherwise. */
export function ListStatus({ pages, skeleton, emptyState, children }: Props) {
  if (pages.status === 'pending') return skeleton;
  if (pages.status === 'error') {
    return (
      <ScrollingStatus>
        <CatalogError error={pages.error} onRetry={pages.refetch} />
      </ScrollingStatus>
    );
  }
  return pages.items.length === 0 ? emptyState : children;
}
