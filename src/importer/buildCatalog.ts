import type { BatchItem } from 'drizzle-orm/batch';

import { dateAddedTitles } from '~/db/catalog/addedTitles';
import { listCategories } from '~/db/catalog/categories';
import { countCatalog, getTotalItemCount, type CatalogCounts } from '~/db/catalog/counts';
import { createCatalogWriter } from '~/db/catalog/writer';
import type { Database } from '~/db/database';
import { openCatalogFile, type Storage } from '~/db/storage';
import { listCategorizedKinds } from '~/db/user/knownCategories';
import type { Playlist } from '~/db/user/playlists';
import { getMissingSourceCode, readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { DEFAULT_IMPORT_LIMITS, type ImportLimits } from '~/iptv/limits';
import { loadRegionNames } from '~/iptv/names/regions';
import type { PlaylistForm } from '~/iptv/playlistForm';
import type { CategoryRecord, ContentKind } from '~/iptv/types';
import { UNCATEGORIZED_NAMES } from '~/iptv/xtream/categories';
import { readMoveTargets } from '~/parental/categoryMoves';
import type { FileLocation } from '~/services/files';
import { getNowSec } from '~/utils/clock';
import { createErrorLogger } from '~/utils/diagnostics';
import { ImportError, throwIfCancelled } from '~/utils/errors';

import { carryOverEpisodes } from './carryOverEpisodes';
import type { CatalogSourceContext, CatalogSourceResult } from './catalogSource';
import { prepareCategories } from './prepareCategories';
import { readFileSource, readM3uSource } from './readM3uSource';
import { readXtreamSource } from './readXtreamSource';
import { matchReferences } from './references/matchReferences';
import { getFormColumns, getFormSecrets } from './savePlaylist';
import type { Scheduler } from './scheduler';
import { assertLibraryComplete, type Library } from './smallerLibrary';

export type ImportProgress = {
  stage: 'downloading' | 'processing';
  receivedBytes: number;
  counts: CatalogCounts;
  /** The kind that an API import is reading. */
  kind?: ContentKind;
};

export type BuildOptions = {
  limits?: ImportLimits;
  timeoutMs?: number;
  signal?: AbortSignal;
  scheduler?: Scheduler;
  /** Ends an API import after the channels, unless the provider has none. */
  channelsOnly?: boolean;
  /**
   * The counts of a `SmallerLibraryError` that the viewer accepted. The new library is compared
   * with them instead of the active catalog, because this download can be cut too.
   */
  acceptedCounts?: CatalogCounts;
  /** Is imported in place of the stored login or link, and saved only when the import succeeds. */
  editedForm?: PlaylistForm;
  onProgress?: (progress: ImportProgress) => void;
};

export type BuiltCatalog = CatalogSourceResult & {
  counts: CatalogCounts;
  /** They move the viewer's data to the catalog, in the transaction that activates it. */
  userStatements: BatchItem<'sqlite'>[];
};

type ImportSource = Pick<CatalogSourceContext, 'playlist' | 'secrets' | 'newFileLocation'>;
type ActiveLibrary = Library & { categories: CategoryRecord[] };

const SOURCE_READERS = { api: readXtreamSource, m3u: readM3uSource, file: readFileSource };

/** Writes the provider's library to `location`, and checks that it can replace the active one. */
export async function buildCatalog(
  storage: Storage,
  playlist: Playlist,
  location: FileLocation,
  options: BuildOptions
): Promise<BuiltCatalog> {
  const source = await readImportSource(storage, playlist, options.editedForm);
  // A missing or damaged catalog must not prevent its own replacement.
  const activeLibrary = await readActiveLibrary(storage, source.playlist).catch(
    createErrorLogger('readActiveLibrary')
  );
  const activeCategories = activeLibrary?.categories ?? [];

  const database = await openCatalogFile(storage, location);
  try {
    const sourceResult = await writeCatalog(
      storage,
      { ...source, activeCategories },
      database,
      options
    );
    const counts = await countCatalog(database);
    if (getTotalItemCount(counts) === 0)
      throw new ImportError('empty-playlist', 'Catalog has itemCount=0');
    await assertLibraryComplete(
      { database, counts, bodyEnd: sourceResult.bodyEnd },
      activeLibrary,
      options.acceptedCounts
    );

    if (activeLibrary) {
      const catalogs = { previousCatalog: activeLibrary.database, newCatalog: database };
      // A failure costs only a later fetch. Rolling its transaction back needs a journal.
      await database.executeSql('PRAGMA journal_mode = DELETE');
      await carryOverEpisodes(storage.userDatabase, source, catalogs).catch(
        createErrorLogger('carryOverEpisodes')
      );
      if (source.playlist.type !== 'api')
        await dateAddedTitles(catalogs, getNowSec()).catch(createErrorLogger('dateAddedTitles'));
    }
    const referenceStatements = await matchReferences(
      storage.userDatabase,
      playlist.id,
      database,
      activeLibrary?.database ?? null
    );
    const categoryStatements = await prepareCategories(storage, playlist, database);
    const userStatements = [...referenceStatements, ...categoryStatements];
    return { ...sourceResult, counts, userStatements };
  } finally {
    await database.close();
  }
}

async function readImportSource(
  storage: Storage,
  playlist: Playlist,
  editedForm: PlaylistForm | undefined
): Promise<ImportSource> {
  if (editedForm) {
    const editedPlaylist = { ...playlist, ...getFormColumns(editedForm, playlist) };
    const newFileLocation = editedForm.type === 'file' ? editedForm.file?.location : undefined;
    return { playlist: editedPlaylist, secrets: getFormSecrets(editedForm), newFileLocation };
  }
  const secrets = await readPlaylistSecrets(storage.secrets, playlist);
  if (!secrets)
    throw new ImportError(
      getMissingSourceCode(playlist),
      `No secrets exist for playlistId=${playlist.id}`
    );
  return { playlist, secrets };
}

async function readActiveLibrary(
  { catalogs }: Storage,
  playlist: Playlist
): Promise<ActiveLibrary | undefined> {
  if (!playlist.catalogGeneration) return undefined;
  const database = await catalogs.getDatabase(playlist.id);
  const counts = await countCatalog(database);
  return {
    database,
    // An API import lists no episodes, so the active catalog's episodes are not comparable.
    counts: playlist.type === 'api' ? { ...counts, episode: 0 } : counts,
    categories: await listCategories(database),
  };
}

async function readCategorizedKinds(
  { userDatabase }: Storage,
  playlistId: string,
  activeCategories: CategoryRecord[]
): Promise<ContentKind[]> {
  // user.db still knows the categories of a catalog that iOS has purged.
  if (activeCategories.length === 0)
    return listCategorizedKinds(userDatabase, playlistId, UNCATEGORIZED_NAMES);
  return activeCategories
    .filter(({ name }) => !UNCATEGORIZED_NAMES.includes(name ?? ''))
    .map(({ kind }) => kind);
}

async function writeCatalog(
  storage: Storage,
  source: ImportSource & { activeCategories: CategoryRecord[] },
  database: Database,
  options: BuildOptions
): Promise<CatalogSourceResult> {
  const { limits = DEFAULT_IMPORT_LIMITS, timeoutMs, signal, scheduler, onProgress } = options;
  const { playlist, activeCategories } = source;
  const writer = createCatalogWriter(database);
  loadRegionNames();
  // An API import downloads its later lists during the `processing` stage.
  let stage: ImportProgress['stage'] = 'downloading';
  let receivedBytes = 0;
  let kind: ContentKind | undefined;
  const reportProgress = () =>
    onProgress?.({ stage, kind, receivedBytes, counts: writer.getCounts() });

  const sourceResult = await SOURCE_READERS[playlist.type]({
    ...source,
    files: storage.files,
    // One refusal must not replace the custom user-agent permanently, so each import tries it first.
    playlist: playlist.customUserAgent ? { ...playlist, workingUserAgent: null } : playlist,
    categorizedKinds: await readCategorizedKinds(storage, playlist.id, activeCategories),
    findMoveTarget: await readMoveTargets(storage.userDatabase, playlist.id),
    writer,
    limits,
    timeoutMs,
    hasSlowFirstByte: playlist.hasSlowFirstByte,
    signal,
    scheduler,
    channelsOnly: options.channelsOnly,
    onKindStart(startedKind) {
      kind = startedKind;
      reportProgress();
    },
    onDownloadProgress(byteCount) {
      receivedBytes = byteCount;
      reportProgress();
    },
    async onChunkProcessed(chunkLength) {
      stage = 'processing';
      reportProgress();
      await writer.waitForCapacity(chunkLength);
      await scheduler?.waitForNextChunk();
      throwIfCancelled(signal);
    },
  });
  await writer.finishWriting();
  return sourceResult;
}
