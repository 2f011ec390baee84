import chunk from 'lodash/chunk';
import { useMemo, type ReactNode } from 'react';

import { EpgPagesContext, type EpgPage } from '~/data/query.epg';
import type { LiveChannel } from '~/db/catalog/items';
import { PAGE_SIZE } from '~/db/paging';

type Props = { channels: readonly LiveChannel[]; children: ReactNode };

function mapChannelsToPages(allChannels: readonly LiveChannel[]): Map<string, EpgPage> {
  const pagesByChannelId = new Map<string, EpgPage>();
  for (const channels of chunk(allChannels, PAGE_SIZE)) {
    const page = { key: channels.map(({ id }) => id).join('\n'), channels };
    for (const { id } of channels) pagesByChannelId.set(id, page);
  }
  return pagesByChannelId;
}

/** Makes the rows of a channel list read their programmes with one query per page. */
export function EpgPageProvider({ channels, children }: Props) {
  const pages = useMemo(() => mapChannelsToPages(channels), [channels]);
  return <EpgPagesContext value={pages}>{children}</EpgPagesContext>;
}
