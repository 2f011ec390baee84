import { Router } from 'express';
import { DAY_SEC } from '~/utils/clock';

import { findAccount, type ProviderAccount } from './accounts';
import { formatList, getMovieInfo, getSeriesInfo } from './formatApi';
import { sendText } from './sendText';
import { countConnections, type OpenStream } from './streams';
import { getRequestOrigin } from './urls';

const SERVER_TIME_ZONE = 'Europe/Istanbul';

const DEFAULT_REMAINING_DAYS = 180;

/** Serves `player_api.php` of an Xtream panel. */
export function createPlayerApiRouter(
  accounts: ProviderAccount[],
  openStreams: OpenStream[]
): Router {
  return Router().get('/player_api.php', async (request, response) => {
    const { query } = request;
    const account = findAccount(accounts, query);
    if (!account) return response.json({ user_info: { auth: 0 } });
    if (!query.action) return response.json(getAccountInfo(account, openStreams));
    if (account.status) return response.json([]);

    const source = { origin: getRequestOrigin(request), library: account.library };
    if (query.action === 'get_vod_info')
      return response.json(getMovieInfo(source, Number(query.vod_id)));
    if (query.action === 'get_series_info')
      return response.json(getSeriesInfo(source, Number(query.series_id)));
    await sendText(response.type('json'), formatList(source, String(query.action)));
  });
}

function getAccountInfo(account: ProviderAccount, openStreams: OpenStream[]): object {
  const now = new Date();
  const nowSec = Math.floor(now.getTime() / 1000);
  return {
    user_info: {
      username: account.username,
      password: account.password,
      auth: 1,
      status: account.status ?? 'Active',
      exp_date: String(nowSec + (account.remainingDays ?? DEFAULT_REMAINING_DAYS) * DAY_SEC),
      active_cons: String(countConnections(openStreams, account)),
      max_connections: String(account.maxConnectionCount ?? 0),
      allowed_output_formats: account.liveExtension === 'ts' ? ['ts'] : ['m3u8', 'ts', 'rtmp'],
    },
    server_info: {
      timezone: SERVER_TIME_ZONE,
      timestamp_now: nowSec,
      // The Swedish format is `YYYY-MM-DD HH:mm:ss`.
      time_now: now.toLocaleString('sv-SE', { timeZone: SERVER_TIME_ZONE }),
    },
  };
}
