import { memoizeParser } from '~/utils/memoizeParser';
import { decodePercentEncoding, foldText, trimTrailing } from '~/utils/text';
import { replaceUrlsWithFileNames } from '~/utils/urls';

import type { MaskPassword } from '../credentials';
import { parseEpisodeRemainder, splitSeasonSuffix, type EpisodeName } from '../episodeNames';
import { createEpisodeKey, createNamedItemId, createStreamItemId } from '../ids';
import { createChannelRecord, createTitleRecord } from '../itemRecords';
import { normalizeName } from '../names/normalizeName';
import { parseTitleName } from '../names/titles';
import type { CatalogEntry, ItemRecord } from '../types';
import type { Attributes } from './attributes';
import { classifyEntry } from './classify';
import { getSeriesCategories, parseGroup, type FindMoveTarget, type Group } from './groups';
import { createHeadingGroups } from './headingGroups';
import type { M3uEntry } from './parser';
import { getChannelOptions, getStreamOptions } from './streamOptions';
import { findStreamId, parseStreamUrl } from './streamUrls';

/**
 * Returns null for an entry that is no item, such as a heading. It overwrites `entry.name` and
 * `entry.url` with their stored forms, which saves a copy of every entry.
 */
type MapM3uEntry = (entry: M3uEntry, headerAttributes: Attributes) => CatalogEntry | null;

type SeriesSource = { seriesName: string; group: Group; episodeLanguage: string | null };
type ParsedSeries = SeriesSource & { item: ItemRecord; season: number | null };

const MAX_CACHED_GROUP_COUNT = 10_000;
const MARKER_SEPARATORS = ' _([|:–—-';

export function createM3uEntryMapper(
  maskPassword: MaskPassword,
  findMoveTarget?: FindMoveTarget
): MapM3uEntry {
  const getGroup = memoizeParser(
    (text) => parseGroup(maskPassword(text), findMoveTarget),
    MAX_CACHED_GROUP_COUNT
  );
  const headingGroups = createHeadingGroups();
  // The episodes of a series are adjacent in most playlists, so its name is cleaned once.
  let lastSeries: ParsedSeries | undefined;

  function getImageUrl({ attributes }: M3uEntry): string | null {
    const imageUrl = attributes['tvg-logo'] || attributes.logo;
    return imageUrl ? maskPassword(imageUrl) : null;
  }

  function mapEpisode(entry: M3uEntry, group: Group, episodeName: EpisodeName): CatalogEntry {
    const { seriesName, number } = episodeName;
    const { title, languageLabel: episodeLanguage } = parseEpisodeRemainder(episodeName.remainder);
    if (
      lastSeries?.seriesName !== seriesName ||
      lastSeries.group !== group ||
      lastSeries.episodeLanguage !== episodeLanguage
    ) {
      lastSeries = parseSeries(
        { seriesName, group, episodeLanguage },
        entry.name,
        getImageUrl(entry)
      );
    }
    const season = episodeName.season ?? lastSeries.season ?? group.season ?? 1;
    return {
      item: lastSeries.item,
      episode: {
        seriesId: lastSeries.item.id,
        key: createEpisodeKey(season, number),
        season,
        number,
        title,
        streamUrl: entry.url,
        durationSec: entry.durationSec,
        streamOptions: getStreamOptions(entry, maskPassword),
      },
    };
  }

  return (entry, headerAttributes) => {
    const url = maskPassword(entry.url);
    const urlInfo = parseStreamUrl(url);
    const name = normalizeName(maskPassword(entry.name) || decodePercentEncoding(urlInfo.fileName));
    if (entry.precedingHeading) headingGroups.readHeading(entry.precedingHeading, entry.group);
    if (name === '' || headingGroups.readHeading(name, entry.group)) return null;

    entry.name = name;
    entry.url = url;
    const group = getGroup(headingGroups.resolveGroup(entry.group, urlInfo.pathKind));
    // A heading such as `### SİNEMA ###` divides channels.
    const isInFilmGroup = group.isFilm && entry.group !== '';
    const classification = classifyEntry(entry, urlInfo, isInFilmGroup, headerAttributes);
    const categories = group.getCategories(
      classification.type === 'episode' ? 'series' : classification.type
    );
    const { kind } = categories.category;
    if (classification.type === 'episode' && kind === 'series')
      return mapEpisode(entry, group, classification.episodeName);

    const streamId = findStreamId(urlInfo);
    const identity = {
      id: streamId
        ? createStreamItemId(kind, streamId)
        : createNamedItemId(kind, categories.category.name, name),
      keepsRepeats: streamId === null,
      providerName: name,
      imageUrl: getImageUrl(entry),
    };
    if (kind === 'movie') {
      const movie = createTitleRecord(identity, categories);
      movie.streamUrl = url;
      movie.streamOptions = getStreamOptions(entry, maskPassword);
      return { item: movie };
    }

    const epgChannelId = replaceUrlsWithFileNames(entry.attributes['tvg-id'] ?? '') || null;
    const channel = createChannelRecord(identity, categories, epgChannelId);
    channel.streamUrl = url;
    channel.streamOptions = getChannelOptions(entry, headerAttributes, maskPassword);
    channel.isRadio ||= entry.attributes.radio?.toLowerCase() === 'true';
    return { item: channel };
  };
}

function parseSeries(
  source: SeriesSource,
  entryName: string,
  imageUrl: string | null
): ParsedSeries {
  const { seriesName, group, episodeLanguage } = source;
  const { name, season } = splitSeasonSuffix(
    seriesName.endsWith('.') ? seriesName.slice(0, -1) : trimTrailing(seriesName, MARKER_SEPARATORS)
  );
  const categories = getSeriesCategories(group, name);
  const { category } = categories;
  // An entry named only "S01E02" belongs to the series that its group names.
  const listedName = name || category.name || entryName;
  const { title, year, languageLabel } = parseTitleName(listedName, category.parsedName);
  // The year and the language keep remakes and dubbed copies apart.
  const id = createNamedItemId(
    'series',
    category.name,
    foldText(`${title};${year ?? ''};${languageLabel ?? episodeLanguage ?? ''}`)
  );
  // A language that follows the episode's number describes the series too.
  const providerName =
    episodeLanguage && !languageLabel ? `${listedName} [${episodeLanguage}]` : listedName;
  const item = createTitleRecord({ id, keepsRepeats: false, providerName, imageUrl }, categories);
  return { ...source, season, item };
}
