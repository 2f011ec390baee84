import { useMemo, type ReactNode } from 'react';

import { EpgPageContext, type EpgPage } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';
import { PAGE_SIZE } from '~/db/paging';

type Props = {
  /** Every loaded channel of the list. */
  channels: readonly LiveChannel[];
  rowIndex: number;
  children: ReactNode;
};

function getPage(allChannels: readonly LiveChannel[], pageIndex: number): EpgPage {
  const channels = allChannels.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE);
  return { key: channels.map(({ id }) => id).join('\n'), channels };
}

/**
 * Makes the rows of a channel list read their programmes with one query per page. Wrap each row:
 * one provider around the list would re-render every row whenever a page loads.
 */
export function EpgPageProvider({ channels, rowIndex, children }: Props) {
  const pageIndex = Math.floor(rowIndex / PAGE_SIZE);
  const page = useMemo(() => getPage(channels, pageIndex), [channels, pageIndex]);
  return <EpgPageContext value={page}>{children}</EpgPageContext>;
}
