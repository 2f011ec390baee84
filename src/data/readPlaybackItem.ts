import { findEpisode, findNextEpisode, listOtherCopies } from '~/db/catalog/episodes';
import { findItem, type LiveChannel } from '~/db/catalog/items';
import type { Storage } from '~/db/storage';
import { findCatchupEntry } from '~/db/user/catchupHistory';
import { findChannelPreferences } from '~/db/user/channelPreferences';
import { findHistoryEntry, type HistoryEntry } from '~/db/user/history';
import type { Merging } from '~/db/user/itemReferences';
import { findPlaylist, getConnectionLimit } from '~/db/user/playlists';
import { readPlaylistSecrets } from '~/db/user/playlistSecrets';
import { ensureSeriesEpisodes } from '~/importer/providerInfo';
import { parseEpisodeId } from '~/iptv/ids';
import { ARCHIVE_STEP_SEC } from '~/playback/archivePosition';
import type { CatchupRange } from '~/playback/catchup';
import { findCatchupStream } from '~/playback/catchupStream';
import {
  findArchiveVersion,
  findChosenVersion,
  listChannelVersions,
  type VersionScopes,
} from '~/playback/channelVersions';
import { getEngineWith } from '~/playback/engineCapabilities';
import { listEngines } from '~/playback/engineChoice';
import { readListedDurationSec } from '~/playback/listedDuration';
import {
  getCatchupTarget,
  getHistoryTarget,
  type PlaybackContent,
  type PlaybackItem,
} from '~/playback/playbackItem';
import type { PlaybackRequest } from '~/playback/playbackRequest';
import { getResumePositionSec } from '~/playback/resume';
import { createStreamSource, type StoredStream } from '~/playback/streamSource';
import { findNextInOtherVersion } from '~/playback/versionEpisodes';
import type { EngineName } from '~/services/player';
import { findAppliedSubtitle } from '~/subtitles/savedFiles';
import { ImportError } from '~/utils/errors';

type EngineContext = { storage: Storage; preferredEngine: EngineName; platform: string };
type ReadContext = VersionScopes & EngineContext & { getLanguage: () => string };

type StoredContent = {
  content: PlaybackContent;
  streams: (StoredStream & { version?: LiveChannel })[];
  preferences?: Pick<PlaybackItem, 'chosenVersionId' | 'pictureMode'>;
  archive?: { range: CatchupRange; getStream(offsetSec: number, nowSec: number): StoredStream };
};

/** Resolves to null when the item is absent or locked. */
export async function readPlaybackItem(
  context: ReadContext,
  request: PlaybackRequest
): Promise<PlaybackItem | null> {
  const { storage, platform } = context;
  const { playlistId } = request;
  const [playlist, stored, engine] = await Promise.all([
    findPlaylist(storage.userDatabase, playlistId),
    findContent(context, request),
    readStartEngine(context, request),
  ]);
  if (!playlist || !stored) return null;
  const [secrets, entry] = await Promise.all([
    readPlaylistSecrets(storage.secrets, playlist),
    findSavedProgress(storage, playlistId, stored.content, context.scope),
  ]);
  if (!secrets)
    throw new ImportError('credentials-missing', `playlistId=${playlistId} has no secrets`);

  const isRadio = stored.content.kind === 'live' && stored.content.channel.isRadio;
  const createSource = (stream: StoredStream) =>
    createStreamSource(stream, playlist, secrets.password);
  const { archive } = stored;
  // A resumed archive holds only the programme's remainder.
  const savedDurationSec = archive ? 0 : (entry?.durationSec ?? 0);
  const listedDurationSec = await readListedDurationSec(context, stored.content);
  return {
    ...stored.content,
    ...stored.preferences,
    playlistId,
    hasSpareConnection: getConnectionLimit(playlist) > 1,
    mergesVersions: context.scope.mergesVersions,
    ...getStartPosition(request, entry),
    expectedDurationSec: Math.max(savedDurationSec, listedDurationSec ?? 0) || null,
    streams: stored.streams.map((stream) => {
      const source = createSource(stream);
      return {
        source,
        engines: listEngines(source, isRadio ? getEngineWith('backgroundAudio') : engine, platform),
        hasDrm: stream.streamOptions?.hasDrm ?? false,
        isLocal: source.uri.startsWith('file:'),
        version: stream.version,
      };
    }),
    archive: archive && {
      ...archive.range,
      getSource: (offsetSec, nowSec) => createSource(archive.getStream(offsetSec, nowSec)),
    },
  };
}

/** Returns the item that plays `content` from the file at `uri`. */
export async function readLocalItem(
  context: EngineContext & Merging,
  request: PlaybackRequest,
  content: PlaybackContent,
  uri: string
): Promise<PlaybackItem> {
  const { playlistId } = request;
  const entry = await findSavedProgress(context.storage, playlistId, content, context);
  const source = { uri, headers: {} };
  const engines = listEngines(source, await readStartEngine(context, request), context.platform);
  return {
    ...content,
    ...getStartPosition(request, entry),
    playlistId,
    hasSpareConnection: false,
    mergesVersions: context.mergesVersions,
    expectedDurationSec: entry?.durationSec || null,
    streams: [{ source, engines, hasDrm: false, isLocal: true }],
  };
}

async function findSavedProgress(
  { userDatabase }: Storage,
  playlistId: string,
  content: PlaybackContent,
  merging: Merging
): Promise<HistoryEntry | null> {
  if (content.kind === 'live') return null;
  return content.kind === 'catchup'
    ? findCatchupEntry(userDatabase, playlistId, getCatchupTarget(content))
    : findHistoryEntry(userDatabase, playlistId, getHistoryTarget(content), merging);
}

function getStartPosition(
  request: PlaybackRequest,
  entry: HistoryEntry | null
): Pick<PlaybackItem, 'startPositionSec' | 'skipsSavedPosition'> {
  const savedPositionSec = entry && getResumePositionSec(entry);
  // An item that is marked as watched keeps its position, for the removal of that mark.
  const startSec = request.startSec ?? (entry?.finished ? 0 : undefined);
  return {
    startPositionSec: startSec ?? savedPositionSec ?? 0,
    skipsSavedPosition: startSec !== undefined && savedPositionSec !== null,
  };
}

function findContent(
  context: ReadContext,
  request: PlaybackRequest
): Promise<StoredContent | null> {
  if (request.itemType === 'movie') return findMovieContent(context, request);
  if (request.itemType === 'episode') return findEpisodeContent(context, request);
  if (request.catchup) return findCatchupContent(context, request, request.catchup);
  return findChannelContent(context, request);
}

async function findMovieContent(
  { scope }: ReadContext,
  { itemId }: PlaybackRequest
): Promise<StoredContent | null> {
  const movie = await findItem(scope, 'movie', itemId);
  return movie && { content: { kind: 'movie', movie }, streams: [movie] };
}

async function findEpisodeContent(
  { storage, scope, unprotectedScope }: ReadContext,
  { playlistId, itemId }: PlaybackRequest
): Promise<StoredContent | null> {
  const { seriesId } = parseEpisodeId(itemId);
  if (!(await findItem(scope, 'series', seriesId))) return null;
  await ensureSeriesEpisodes(storage, playlistId, seriesId);
  const match = await findEpisode(scope, itemId);
  if (!match) return null;
  const nextEpisode =
    (await findNextEpisode(scope, match.episode)) ??
    (await findNextInOtherVersion(unprotectedScope, match));
  return {
    content: { kind: 'episode', ...match, nextEpisode },
    streams: [match.episode, ...(await listOtherCopies(scope, match.episode))],
  };
}

async function findChannelContent(
  context: ReadContext,
  { playlistId, itemId }: PlaybackRequest
): Promise<StoredContent | null> {
  const { storage, scope } = context;
  const channel = await findItem(scope, 'live', itemId);
  if (!channel) return null;
  const [versions, preferences] = await Promise.all([
    listChannelVersions(context, channel),
    findChannelPreferences(storage.userDatabase, playlistId, channel),
  ]);
  const chosenVersion = scope.mergesVersions ? findChosenVersion(versions, preferences) : channel;
  return {
    content: { kind: 'live', channel },
    streams: versions.map((version) => ({ ...version, version })),
    preferences: { chosenVersionId: chosenVersion?.id, pictureMode: preferences?.pictureMode },
  };
}

async function findCatchupContent(
  context: ReadContext,
  { playlistId, itemId }: PlaybackRequest,
  range: CatchupRange
): Promise<StoredContent | null> {
  const { storage, scope } = context;
  const channel = await findItem(scope, 'live', itemId);
  const version = channel && (await findArchiveVersion(context, channel));
  if (!channel || !version) return null;
  const { streamUrl, streamOptions } = version;
  // The programme is from the guide of `channel`, which `version` may lack.
  const catchup = await findCatchupStream(
    storage,
    playlistId,
    { ...channel, streamUrl, streamOptions },
    range,
    context.getLanguage()
  );
  if (!catchup) return null;
  const preferences = await findChannelPreferences(storage.userDatabase, playlistId, channel);
  const getStream = (offsetSec: number, nowSec: number) => ({
    streamUrl: catchup.getStreamUrl(offsetSec, nowSec),
    streamOptions,
  });
  // A URL that holds no time names one file, which plays like a movie.
  const isFile = catchup.getStreamUrl(0, 0) === catchup.getStreamUrl(ARCHIVE_STEP_SEC, 0);
  return {
    content: { kind: 'catchup', channel, programmeTitle: catchup.programmeTitle, range },
    streams: [{ streamUrl: catchup.streamUrl, streamOptions, version }],
    preferences: { pictureMode: preferences?.pictureMode },
    archive: isFile ? undefined : { range, getStream },
  };
}

async function readStartEngine(
  { storage, preferredEngine }: EngineContext,
  { playlistId, itemType, itemId }: PlaybackRequest
): Promise<EngineName> {
  if (itemType === 'live') return preferredEngine;
  const subtitleFile = await findAppliedSubtitle(storage, { playlistId, itemType, itemId });
  return subtitleFile ? getEngineWith('subtitleFiles') : preferredEngine;
}
