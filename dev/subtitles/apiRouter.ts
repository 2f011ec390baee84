import { randomUUID } from 'node:crypto';

import { json, Router, type Request } from 'express';

import { SUBTITLE_ACCOUNTS, SUBTITLE_API_KEY, type StandInSubtitleAccount } from './accounts';
import { CATALOG_FILES } from './catalog';
import { handleSearch } from './search';
import { getRequestOrigin } from '../provider/urls';

export type SubtitleApiState = {
  /** Clearing it expires every token. */
  accountsByToken: Map<string, StandInSubtitleAccount>;
  /** By UTC date and username, or by UTC date and IP address while signed out. */
  downloadCounts: Map<string, number>;
};

const SIGNED_OUT_ALLOWED_DOWNLOADS = 5;

/** The routes under `/api/v1`. */
export function createApiRouter({ accountsByToken, downloadCounts }: SubtitleApiState): Router {
  const getToken = (request: Request) => request.get('Authorization')?.replace('Bearer ', '') ?? '';

  function getQuota(request: Request) {
    const account = accountsByToken.get(getToken(request));
    const date = new Date().toISOString().slice(0, 10);
    const key = `${date} ${account?.username ?? request.ip}`;
    const allowed = account?.allowedDownloads ?? SIGNED_OUT_ALLOWED_DOWNLOADS;
    return { key, allowed, used: downloadCounts.get(key) ?? 0, resetAt: `${date}T23:59:59.000Z` };
  }

  return Router()
    .use(json(), (request, response, next) => {
      const token = getToken(request);
      const needsToken = token !== '' || ['/logout', '/infos/user'].includes(request.path);
      if (request.get('Api-Key') !== SUBTITLE_API_KEY || !request.get('User-Agent'))
        response.status(403).json({ message: 'You cannot consume this service' });
      else if (needsToken && !accountsByToken.has(token))
        response.status(401).json({ message: 'invalid token' });
      else next();
    })
    .post('/login', ({ body: { username, password } }, response) => {
      if (String(username).includes('@'))
        return response.status(400).json({ message: 'Use your username, not your email' });
      const account = SUBTITLE_ACCOUNTS.find(
        (candidate) => candidate.username === username && candidate.password === password
      );
      if (!account) return response.status(401).json({ message: 'invalid username/password' });
      const token = randomUUID();
      accountsByToken.set(token, account);
      const user = { allowed_downloads: account.allowedDownloads };
      response.json({ token, base_url: account.host, user, status: 200 });
    })
    .delete('/logout', (request, response) => {
      accountsByToken.delete(getToken(request));
      response.json({ message: 'token successfully destroyed', status: 200 });
    })
    .get('/infos/user', (request, response) => {
      const { allowed, used } = getQuota(request);
      response.json({ data: { allowed_downloads: allowed, remaining_downloads: allowed - used } });
    })
    .get('/subtitles', handleSearch)
    .post('/download', (request, response) => {
      const file = CATALOG_FILES.find(({ fileId }) => fileId === request.body.file_id);
      if (!file) return response.status(406).json({ message: 'Invalid file_id' });
      const { key, allowed, used, resetAt } = getQuota(request);
      const quota = { requests: used + 1, remaining: allowed - used - 1, reset_time_utc: resetAt };
      // The service has answered an exhausted quota with each of these statuses.
      if (quota.remaining < 0) return response.status(getToken(request) ? 401 : 406).json(quota);

      downloadCounts.set(key, used + 1);
      const link = `${getRequestOrigin(request)}/files/${file.fileId}`;
      response.json({ link, file_name: `${file.release}.srt`, ...quota });
    });
}
