import { DEMO_ACCOUNT } from '../dev/provider/accounts';
import { startProvider, type Provider } from '../dev/provider/startProvider';
import { getPlaylistUrl } from '../dev/provider/urls';

/** The stand-in provider. Each test of a file that imports it gets a new one. */
export let provider: Provider;

beforeEach(async () => {
  provider = await startProvider();
});

afterEach(() => provider.close());

export function getDemoPlaylistUrl() {
  return getPlaylistUrl(provider.url, DEMO_ACCOUNT);
}

/** Serves `body` at `urlPath`, and returns its URL. */
export function serveBody(body, urlPath = `/playlist-${provider.bodiesByPath.size}.m3u`) {
  provider.bodiesByPath.set(urlPath, body);
  return provider.url + urlPath;
}
