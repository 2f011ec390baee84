import type { Database } from '~/db/database';
import { createEpgWriter } from '~/db/epg/writer';
import type { ImportThrottle } from '~/db/importThrottle';
import { runTransaction } from '~/db/transaction';
import { PASSWORD_PLACEHOLDER, type MaskPassword } from '~/iptv/credentials';
import { DAY_SEC, GUIDE_DAY_COUNT } from '~/iptv/xmltv/programmes';
import { createXmltvScanner } from '~/iptv/xmltv/scanner';
import type { FileService } from '~/services/files';
import { throwIfCancelled } from '~/utils/errors';

import { withDownloadedFile, type ProviderDownload } from '../download';
import { readGuideText } from './readGuideText';

export type XmltvSourceContext = {
  files: FileService;
  database: Database;
  language: string;
  nowSec: number;
  maskPassword: MaskPassword;
  throttle: ImportThrottle;
};

/** Downloads one guide into `context.database`. After a failure, it has added no programme. */
export async function readXmltvSource(
  { files, database, language, nowSec, maskPassword, throttle }: XmltvSourceContext,
  download: ProviderDownload
): Promise<void> {
  const { limits, signal } = download;
  const minEndSec = nowSec - GUIDE_DAY_COUNT * DAY_SEC;
  const maxStartSec = nowSec + GUIDE_DAY_COUNT * DAY_SEC;
  // A guide can come from a third party, and its own placeholder would get the real password.
  const maskCatchupId = (id: string) =>
    id.includes(PASSWORD_PLACEHOLDER) ? null : maskPassword(id);
  const writer = await createEpgWriter(database, limits);
  const scanner = createXmltvScanner({
    limits,
    language,
    isChannelSkipped: writer.isChannelUnmatched,
    onChannel: writer.addChannel,
    onProgramme(programme) {
      const { startSec, endSec, catchupId } = programme;
      if (startSec >= maxStartSec || (endSec ?? startSec) <= minEndSec) return;
      writer.addProgramme(
        catchupId ? { ...programme, catchupId: maskCatchupId(catchupId) } : programme
      );
    },
  });

  await withDownloadedFile(files, download, ({ location }) =>
    runTransaction(database, async () => {
      for await (const text of readGuideText(files, location, limits)) {
        scanner.write(text);
        await writer.flushIfNeeded();
        await throttle.waitForNextChunk();
        throwIfCancelled(signal);
      }
      scanner.end();
      await writer.flushRows();
    })
  );
}
