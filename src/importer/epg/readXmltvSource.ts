import noop from 'lodash/noop';

import type { Database } from '~/db/database';
import { createEpgWriter } from '~/db/epg/writer';
import { runTransaction } from '~/db/transaction';
import { PASSWORD_PLACEHOLDER, type MaskPassword } from '~/iptv/credentials';
import { DAY_SEC, GUIDE_DAY_COUNT } from '~/iptv/xmltv/programmes';
import {
  createXmltvScanner,
  type XmltvProgramme,
  type XmltvScannerOptions,
} from '~/iptv/xmltv/scanner';
import type { FileLocation, FileService } from '~/services/files';
import { throwIfCancelled } from '~/utils/errors';

import { withDownloadedFile, type ProviderDownload } from '../download';
import { readGuideText } from './readGuideText';

export type XmltvSourceContext = {
  files: FileService;
  database: Database;
  language: string;
  nowSec: number;
  maskPassword: MaskPassword;
};

type ChannelHandlers = Pick<XmltvScannerOptions, 'isChannelSkipped' | 'onChannel'>;

/** Downloads one guide into `context.database`. After a failure, it has added no programme. */
export async function readXmltvSource(
  { files, database, language, nowSec, maskPassword }: XmltvSourceContext,
  download: ProviderDownload
): Promise<void> {
  const { limits, signal, scheduler } = download;
  const minEndSec = nowSec - GUIDE_DAY_COUNT * DAY_SEC;
  const maxStartSec = nowSec + GUIDE_DAY_COUNT * DAY_SEC;
  // A guide can come from a third party, and its own placeholder would get the real password.
  const maskCatchupId = (id: string) =>
    id.includes(PASSWORD_PLACEHOLDER) ? null : maskPassword(id);
  const writer = await createEpgWriter(database, limits);

  function onProgramme(programme: XmltvProgramme): void {
    const { startSec, endSec, catchupId } = programme;
    if (startSec >= maxStartSec || (endSec ?? startSec) <= minEndSec) return;
    writer.addProgramme(
      catchupId ? { ...programme, catchupId: maskCatchupId(catchupId) } : programme
    );
  }

  async function scanFile(location: FileLocation, handlers: ChannelHandlers): Promise<void> {
    const scanner = createXmltvScanner({ limits, language, onProgramme, ...handlers });
    for await (const text of readGuideText(files, location, limits)) {
      scanner.write(text);
      await writer.flushIfNeeded();
      await scheduler?.waitForNextChunk();
      throwIfCancelled(signal);
    }
    scanner.end();
    await writer.flushRows();
  }

  await withDownloadedFile(files, download, ({ location }) =>
    runTransaction(database, async () => {
      await scanFile(location, {
        isChannelSkipped: writer.skipProgramme,
        onChannel: writer.addChannel,
      });
      // A `<channel>` element with a matching name can come after the channel's programmes.
      const lateIds = writer.takeLateMatchedIds();
      if (lateIds.size > 0)
        await scanFile(location, { isChannelSkipped: (id) => !lateIds.has(id), onChannel: noop });
    })
  );
}
