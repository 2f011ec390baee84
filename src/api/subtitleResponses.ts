import { z } from 'zod';

import {
  SubtitleError,
  type QuotaReport,
  type SubtitlePage,
  type SubtitleQuery,
  type SubtitleResult,
  type SubtitleSession,
} from '~/services/subtitles';

export const DEFAULT_SUBTITLE_HOST = 'api.opensubtitles.com';

const loginSchema = z.object({
  token: z.string(),
  // The token is sent to this host, so no other name is accepted.
  base_url: z.catch(
    z.enum([DEFAULT_SUBTITLE_HOST, 'vip-api.opensubtitles.com']),
    DEFAULT_SUBTITLE_HOST
  ),
  user: z.object({ allowed_downloads: z.number() }),
});
const userSchema = z.object({ data: z.object({ remaining_downloads: z.number() }) });
const linkSchema = z.object({ link: z.string().check(z.regex(/^https?:\/\//)) });
const quotaSchema = z.object({
  remaining: z.number(),
  reset_time_utc: z.iso.datetime({ offset: true }),
});
const pageSchema = z.object({
  total_pages: z.number(),
  total_count: z.number(),
  data: z.array(z.unknown()),
});
const resultSchema = z.object({
  attributes: z.object({
    release: z.nullish(z.string()),
    download_count: z.nullish(z.number()),
    hearing_impaired: z.nullish(z.boolean()),
    feature_details: z.nullish(
      z.object({
        title: z.catch(z.nullish(z.string()), null),
        parent_title: z.catch(z.nullish(z.string()), null),
        year: z.catch(z.nullish(z.number()), null),
        season_number: z.nullish(z.number()),
        episode_number: z.nullish(z.number()),
      })
    ),
    // A result with several files is split across discs, and none of them covers the whole stream.
    files: z.tuple([z.object({ file_id: z.number() })]),
  }),
});

function parseBody<Body>(schema: z.ZodType<Body>, body: unknown): Body {
  const result = schema.safeParse(body);
  // A captive portal answers with status 200 and an HTML page.
  if (!result.success) throw new SubtitleError('unreachable', 'body does not match its schema');
  return result.data;
}

export function parseSession(body: unknown): SubtitleSession {
  const { token, base_url, user } = parseBody(loginSchema, body);
  return { token, host: base_url, allowedDownloads: user.allowed_downloads };
}

export function parseRemainingDownloads(body: unknown): number {
  return parseBody(userSchema, body).data.remaining_downloads;
}

export function parseLinkUrl(body: unknown): string {
  return parseBody(linkSchema, body).link;
}

export function parseQuotaReport(body: unknown): QuotaReport | undefined {
  const { data } = quotaSchema.safeParse(body);
  return data && { remaining: data.remaining, resetAt: data.reset_time_utc };
}

/** Omits results that are malformed or belong to another episode. The most downloaded is first. */
export function parseSubtitlePage(body: unknown, query: SubtitleQuery): SubtitlePage {
  const page = parseBody(pageSchema, body);
  const results = page.data
    .flatMap((entry) => parseResult(entry, query) ?? [])
    .sort((first, second) => second.downloadCount - first.downloadCount);
  return { results, totalCount: page.total_count, pageCount: page.total_pages };
}

function parseResult(entry: unknown, { title, episode }: SubtitleQuery): SubtitleResult | null {
  const attributes = resultSchema.safeParse(entry).data?.attributes;
  if (!attributes) return null;
  const feature = attributes.feature_details;
  const isOtherEpisode =
    episode !== null &&
    (feature?.season_number !== episode.season || feature.episode_number !== episode.number);
  if (isOtherEpisode) return null;
  return {
    fileId: attributes.files[0].file_id,
    releaseName: attributes.release?.trim() || title,
    title: feature?.parent_title ?? feature?.title ?? null,
    year: feature?.year ?? null,
    downloadCount: attributes.download_count ?? 0,
    isHearingImpaired: attributes.hearing_impaired ?? false,
  };
}
