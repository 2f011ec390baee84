import { screen, waitFor } from '@testing-library/react-native';

import * as programmesModule from '~/db/epg/programmes';
import { openStorage } from '~/db/storage';
import { importEpg } from '~/importer/epg/importEpg';
import { listDiagnosticEntries } from '~/utils/diagnostics';

import {
  countRequests,
  createCopies,
  ENTRIES,
  expectStreamUri,
  fakeScheduleDate,
  formatSchedule,
  parseTimeMs,
  PLAYER_URL,
  renderWithGuide,
  SCHEDULE,
} from './guideSchedule';
import { DEMO_ACCOUNT } from '../../../dev/provider/accounts';
import { createTestServices } from '../../createTestServices';
import { formatPlaylist } from '../../formatPlaylist';
import { renderApp, renderAppWithPlaylist } from '../../renderApp';
import { leaveAppAndReturn } from '../../setAppState';
import { provider, serveBody } from '../../testProvider';
import { addApiPlaylist } from '../../testStorage';
import { findButton, pressButton, queryButton } from '../../userActions';

const KUZEY_ROW = { stream_id: 101, name: 'Kuzey News', epg_channel_id: 'kuzey.tr' };
const VOLTA_ROW = { stream_id: 102, name: 'Volta Sport', epg_channel_id: 'volta.tr' };

/** Renders Live for an API playlist whose `xmltv.php` serves `schedule`. */
async function renderWithApiGuide(schedule, { channels = [KUZEY_ROW], shortEpgFaults = [] } = {}) {
  provider.bodiesByAction.set('get_live_streams', JSON.stringify(channels));
  serveBody(formatSchedule(schedule), '/xmltv.php');
  const services = createTestServices();
  const storage = await openStorage(services);
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  await importEpg(storage, playlistId);
  provider.guideFaults.push(...shortEpgFaults);
  await renderApp({ services });
}

describe('Live with a guide', () => {
  beforeEach(fakeScheduleDate);

  it('changes the title when the programme ends', async () => {
    await renderWithGuide('/');
    await screen.findByText('Evening Bulletin');

    jest.setSystemTime(parseTimeMs('10T21:25:29.800'));
    await leaveAppAndReturn();

    expect(await screen.findByText('Market Watch')).toBeOnTheScreen();
  });

  it('reads the programmes of a page with one query', async () => {
    const listProgrammes = jest.spyOn(programmesModule, 'listProgrammes');

    await renderWithGuide('/', createCopies(60));
    await screen.findAllByText('Evening Bulletin');

    expect(listProgrammes).toHaveBeenCalledTimes(1);
  });

  it('has no Guide button without a guide', async () => {
    await renderAppWithPlaylist({ playlistUrl: serveBody(formatPlaylist(ENTRIES)) });

    await findButton(/^Kuzey News/);

    expect(queryButton('Guide')).toBeNull();
  });
});

describe('short EPG', () => {
  beforeEach(fakeScheduleDate);

  it('is requested once per channel without XMLTV', async () => {
    await renderWithApiGuide([]);

    await pressButton('Guide');

    await findButton(/· Kuzey News · .* · On now$/);
    expect(countRequests('get_short_epg&stream_id=101')).toBe(1);
  });

  it('replaces an XMLTV guide that has ended', async () => {
    await renderWithApiGuide([['kuzey.tr', 'Tide Tables', '09T20:15', '09T21:00']]);

    expect(await findButton(/^Kuzey News · ./)).toBeOnTheScreen();
  });

  it('pauses after status 429, and then repeats the refused request first', async () => {
    await renderWithApiGuide([], { channels: [KUZEY_ROW, VOLTA_ROW], shortEpgFaults: ['429'] });
    await waitFor(() =>
      expect(listDiagnosticEntries()).toContainEqual(
        expect.objectContaining({ operation: 'fetchShortEpg' })
      )
    );

    jest.setSystemTime(parseTimeMs('10T21:24'));
    await leaveAppAndReturn();

    await findButton(/^Volta Sport · ./);
    const streamIds = provider.requests.flatMap(
      ({ url }) => /short_epg&stream_id=(\d+)/.exec(url)?.[1] ?? []
    );
    expect(streamIds).toEqual(['101', '101', '102']);
  });

  it('is requested for the version of a merged channel that has an EPG id', async () => {
    const firstVersion = { stream_id: 999, name: 'Kuzey News 4K' };

    await renderWithApiGuide([], {
      channels: [firstVersion, { ...KUZEY_ROW, epg_channel_id: 'kuzey' }],
    });

    await waitFor(() => expect(countRequests('get_short_epg&stream_id=101')).toBe(1));
  });

  it('is not requested beside a current XMLTV guide', async () => {
    await renderWithApiGuide(SCHEDULE);

    await screen.findByText('Evening Bulletin');

    expect(countRequests('get_short_epg')).toBe(0);
  });
});

describe('Player with a guide', () => {
  beforeEach(fakeScheduleDate);

  it('displays now and next', async () => {
    await renderWithGuide(PLAYER_URL);

    expect(await screen.findByText('Kuzey News · 21:00 – 21:25')).toBeOnTheScreen();
    expect(screen.getByText('Next: Market Watch')).toBeOnTheScreen();
  });

  it('offers no Start over without an archive', async () => {
    await renderWithGuide('/player?itemType=live&itemId=live;Sports;Volta Sport');

    await screen.findByRole('heading', { name: 'Cup Final' });

    expect(queryButton('Start over')).toBeNull();
  });

  it('starts the current programme over', async () => {
    const services = await renderWithGuide(PLAYER_URL);

    await pressButton('Start over');

    await expectStreamUri(services, 'http://tv.example/live/0.m3u8?from=2100&minutes=26');
  });
});
