import type { Request, Response } from 'express';
import { foldText } from '~/utils/text';

import { CATALOG_FILES, type CatalogFile } from './catalog';

const PAGE_SIZE = 50;
const MIN_QUERY_LENGTH = 3;

/** Answers `GET /api/v1/subtitles`. */
export function handleSearch(request: Request, response: Response): void {
  const { pathname, searchParams } = new URL(request.originalUrl, 'http://localhost');
  const canonicalQuery = getCanonicalQuery(searchParams);
  if (canonicalQuery !== searchParams.toString() || request.originalUrl.includes('%20'))
    return response.redirect(301, `${pathname}?${canonicalQuery}`);

  const parameters = Object.fromEntries(searchParams);
  if (parameters.query !== undefined && parameters.query.length < MIN_QUERY_LENGTH)
    return void response.status(400).json({ errors: ['Query is too short'], status: 400 });

  const files = CATALOG_FILES.filter((file) => matchesParameters(file, parameters));
  const page = Number(parameters.page ?? 1);
  response.json({
    total_pages: Math.ceil(files.length / PAGE_SIZE),
    total_count: files.length,
    per_page: PAGE_SIZE,
    page,
    data: files.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE).map(formatResult),
  });
}

function getCanonicalQuery(searchParams: URLSearchParams): string {
  const canonicalParams = new URLSearchParams();
  for (const [name, value] of searchParams) {
    const isDefault = value === '' || (name === 'page' && value === '1');
    if (!isDefault) canonicalParams.append(name, value.toLowerCase());
  }
  canonicalParams.sort();
  return canonicalParams.toString();
}

/** Every parameter is a filter. */
function matchesParameters(file: CatalogFile, parameters: Record<string, string>): boolean {
  const isEpisode = file.season !== undefined;
  const exactValues = {
    type: isEpisode ? 'episode' : 'movie',
    tmdb_id: isEpisode ? undefined : file.tmdbId,
    parent_tmdb_id: isEpisode ? file.tmdbId : undefined,
    season_number: file.season,
    episode_number: file.number,
  };
  return (
    Object.entries(exactValues).every(
      ([name, value]) => parameters[name] === undefined || parameters[name] === String(value)
    ) &&
    (parameters.languages?.split(',').includes(file.language) ?? true) &&
    foldText(file.title).includes(foldText(parameters.query ?? ''))
  );
}

function formatResult(file: CatalogFile): object {
  return {
    // The id of a result is not the id of its file.
    id: String(file.fileId + 1_000_000),
    type: 'subtitle',
    attributes: {
      language: file.language,
      release: file.release,
      download_count: file.downloadCount,
      hearing_impaired: file.isHearingImpaired,
      feature_details: {
        title: file.title,
        season_number: file.season,
        episode_number: file.number,
      },
      files: [{ file_id: file.fileId, cd_number: 1, file_name: `${file.release}.srt` }],
    },
  };
}
