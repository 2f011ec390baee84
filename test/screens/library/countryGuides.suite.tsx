import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatGuide } from '../../formatGuide';
import { formatPlaylist } from '../../formatPlaylist';
import { renderAppWithPlaylist } from '../../renderApp';
import { provider, serveBody } from '../../testProvider';
import { pressButton } from '../../userActions';

// The test phone's region is US.
const COUNTRIES = ['AL', 'AT', 'BE', 'TR', 'US'];

const listRequestedUrls = () => provider.requests.map(({ url }) => url);

describe('a playlist with a guide for each country', () => {
  beforeEach(async () => {
    const entries = COUNTRIES.map((code) => ({ name: 'Vadi', group: `${code} | News` }));
    const guideUrls = COUNTRIES.map((code) => serveBody(formatGuide([]), `/${code}.xml`));
    const body = formatPlaylist(entries).replace('\n', ` url-tvg="${guideUrls.join(',')}"\n`);
    await renderAppWithPlaylist({ playlistUrl: serveBody(body) });
  });

  it("reads the guide of the phone's region", async () => {
    await waitFor(() => expect(listRequestedUrls()).toContain('/US.xml'));
  });

  it('reads the guide of a country once the viewer keeps it', async () => {
    await fireEvent.press(await screen.findByRole('checkbox', { name: /^Türkiye/ }));
    await pressButton('Show 2 channels');

    await waitFor(() => expect(listRequestedUrls()).toContain('/TR.xml'));
  });
});
