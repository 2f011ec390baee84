import noop from 'lodash/noop';

import type { Database } from '~/db/database';
import { createEpgWriter, type EpgWriter } from '~/db/epg/writer';
import { runTransaction } from '~/db/transaction';
import { LANGUAGES } from '~/i18n/types';
import { PASSWORD_PLACEHOLDER, type MaskPassword } from '~/iptv/credentials';
import {
  createXmltvScanner,
  type XmltvProgramme,
  type XmltvScannerOptions,
} from '~/iptv/xmltv/scanner';
import type { FileLocation, FileService } from '~/services/files';
import { throwIfCancelled } from '~/utils/errors';

import { withDownloadedFile, type ProviderDownload } from '../download';
import { readGuideText } from './readGuideText';

type XmltvSourceContext = {
  files: FileService;
  database: Database;
  /** Resolves once `database` holds the playlist's keys. The download does not wait for it. */
  keysCopy: Promise<void>;
  nowSec: number;
  maskPassword: MaskPassword;
};

type ChannelHandlers = Pick<XmltvScannerOptions, 'isProgrammeSkipped' | 'onChannel'>;

/** Downloads one guide into `context.database`. After a failure, it has added no programme. */
export async function readXmltvSource(
  { files, database, keysCopy, nowSec, maskPassword }: XmltvSourceContext,
  download: ProviderDownload
): Promise<void> {
  const { limits, signal, scheduler } = download;
  // A guide can come from a third party, and its own placeholder would get the real password.
  const maskCatchupId = (id: string) =>
    id.includes(PASSWORD_PLACEHOLDER) ? null : maskPassword(id);

  function maskProgramme(programme: XmltvProgramme): XmltvProgramme {
    const { catchupId } = programme;
    return catchupId ? { ...programme, catchupId: maskCatchupId(catchupId) } : programme;
  }

  async function scanFile(
    location: FileLocation,
    writer: EpgWriter,
    handlers: ChannelHandlers
  ): Promise<void> {
    const scanner = createXmltvScanner({
      ...handlers,
      limits,
      languages: LANGUAGES,
      onProgramme: (programme) => writer.addProgramme(maskProgramme(programme)),
    });
    for await (const text of readGuideText(files, location, limits)) {
      scanner.write(text);
      await writer.flushIfNeeded(text.length);
      await scheduler?.waitForNextChunk();
      throwIfCancelled(signal);
    }
    scanner.end();
    await writer.flushRows();
  }

  async function readFile(location: FileLocation): Promise<void> {
    const writer = await createEpgWriter(database, limits, nowSec);
    try {
      await scanFile(location, writer, {
        isProgrammeSkipped: writer.skipProgramme,
        onChannel: writer.addChannel,
      });
      // A `<channel>` element with a matching name can come after the channel's programmes.
      const lateIds = writer.takeLateMatchedIds();
      if (lateIds.size > 0)
        await scanFile(location, writer, {
          isProgrammeSkipped: (id, ...times) =>
            !lateIds.has(id) || writer.skipProgramme(id, ...times),
          onChannel: noop,
        });
      await writer.finishWriting();
    } finally {
      // No insert may follow the rollback.
      await writer.waitForBatch();
    }
  }

  await withDownloadedFile(files, download, async ({ location }) => {
    await keysCopy;
    await runTransaction(database, () => readFile(location));
  });
}
