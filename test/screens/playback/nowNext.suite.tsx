import { screen } from '@testing-library/react-native';

import * as programmesModule from '~/db/epg/programmes';
import { openStorage } from '~/db/storage';
import { importEpg } from '~/importer/epg/importEpg';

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

/** Renders Live for an API playlist with one channel, whose `xmltv.php` serves `schedule`. */
async function renderWithApiGuide(schedule) {
  const channel = { stream_id: 101, name: 'Kuzey News', epg_channel_id: 'kuzey.tr' };
  provider.bodiesByAction.set('get_live_streams', JSON.stringify([channel]));
  serveBody(formatSchedule(schedule), '/xmltv.php');
  const services = createTestServices();
  const storage = await openStorage(services);
  const playlistId = await addApiPlaylist(storage, provider.url, DEMO_ACCOUNT);
  await importEpg(storage, playlistId);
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
