export type SubtitleLogin = { username: string; password: string };

export type SubtitleSession = {
  token: string;
  /** The API host that the service assigned to the account. */
  host: string;
  /** The account's daily limit, according to the service. */
  allowedDownloads: number;
};

/** The movie or episode to search for. For an episode, all but `episode` describe the series. */
export type SubtitleSubject = {
  title: string;
  year: number | null;
  tmdbId: number | null;
  episode: { season: number; number: number } | null;
};

/** `page` starts at 1. It has no year, because a wrong one would remove the results. */
export type SubtitleQuery = Omit<SubtitleSubject, 'year'> & { language: string; page: number };

export type SubtitleResult = {
  fileId: number;
  releaseName: string;
  /** The title of the movie or series, if the service states it. */
  title: string | null;
  year: number | null;
  downloadCount: number;
  isHearingImpaired: boolean;
};

export type SubtitlePage = { results: SubtitleResult[]; totalCount: number; pageCount: number };

/** The service's count of the downloads that are left until `resetAt`, an ISO time. */
export type QuotaReport = { remaining: number; resetAt: string };

/** `url` can be fetched with `headers` for three hours, without spending quota. */
export type SubtitleLink = {
  url: string;
  headers: Record<string, string>;
  quotaReport: QuotaReport | undefined;
};

/** Every method rejects with `SubtitleError` only. `session` is null while signed out. */
export type SubtitleClient = {
  signIn(login: SubtitleLogin): Promise<SubtitleSession>;
  signOut(session: SubtitleSession): Promise<void>;
  getQuotaReport(session: SubtitleSession): Promise<QuotaReport>;
  searchSubtitles(query: SubtitleQuery, session: SubtitleSession | null): Promise<SubtitlePage>;
  /** Spends one download of the service's quota. */
  requestLink(fileId: number, session: SubtitleSession | null): Promise<SubtitleLink>;
};

export type SubtitleErrorCode =
  | 'unreachable'
  | 'refused'
  | 'rate-limited'
  | 'quota-exhausted'
  | 'invalid-login'
  | 'invalid-session'
  | 'invalid-query'
  | 'invalid-file';

export class SubtitleError extends Error {
  /** `code` selects the text that the viewer sees. `message` must hold no login, token or link. */
  constructor(
    readonly code: SubtitleErrorCode,
    message: string,
    readonly details: { httpStatus?: number; quotaReport?: QuotaReport } = {}
  ) {
    super(message);
    this.name = 'SubtitleError';
  }
}

export function hasSubtitleErrorCode(error: unknown, code: SubtitleErrorCode): boolean {
  return error instanceof SubtitleError && error.code === code;
}
