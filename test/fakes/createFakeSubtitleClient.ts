import { SubtitleError } from '~/services/subtitles';

import { SUBTITLE_ACCOUNT } from '../../dev/subtitles/accounts';

export const FAKE_SRT = '1\n00:12:00,000 --> 00:12:03,000\nIşıklar söndü.\n';

const RESULTS = [
  { fileId: 11, releaseName: 'Release.1080p.WEB', downloadCount: 8412, isHearingImpaired: false },
  { fileId: 12, releaseName: 'Release.720p.HDTV', downloadCount: 96, isHearingImpaired: true },
];

export function createSubtitleLink(fileText = FAKE_SRT) {
  return { url: `data:text/plain,${encodeURIComponent(fileText)}`, headers: {} };
}

/** Returns fixed results, accepts the stand-in server's login, and never reports a lower quota. */
export function createFakeSubtitleClient() {
  let signInCount = 0;
  return {
    signIn: jest.fn(async ({ username, password }) => {
      if (username !== SUBTITLE_ACCOUNT.username || password !== SUBTITLE_ACCOUNT.password)
        throw new SubtitleError('invalid-login', 'Response has status=401');
      const token = `token-${++signInCount}`;
      return { token, host: 'api.opensubtitles.com', allowedDownloads: 1000 };
    }),
    signOut: jest.fn(async () => {}),
    getQuotaReport: jest.fn(async () => ({ remaining: 1000, resetAt: '2999-01-01T00:00:00Z' })),
    searchSubtitles: jest.fn(async () => ({ results: RESULTS, totalCount: 2, pageCount: 1 })),
    requestLink: jest.fn(async () => createSubtitleLink()),
  };
}
