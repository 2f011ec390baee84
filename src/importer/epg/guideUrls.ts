import { listGuideSources } from '~/db/catalog/guideSources';
import type { Storage } from '~/db/storage';
import type { PlaylistSecrets } from '~/db/user/playlistSecrets';
import { unmaskPassword } from '~/iptv/credentials';
import { getMaskedGuideUrl } from '~/iptv/xtream/urls';
import { ImportError } from '~/utils/errors';

/** Returns the XMLTV sources of a playlist. For each channel, an earlier source has precedence. */
export async function listGuideUrls(
  { catalogs }: Storage,
  playlistId: string,
  secrets: PlaylistSecrets | null
): Promise<string[]> {
  if (!secrets)
    throw new ImportError('credentials-missing', `No secrets exist for playlistId=${playlistId}`);
  if (secrets.epgUrl) return [secrets.epgUrl];

  const maskedUrls = await listGuideSources(await catalogs.getDatabase(playlistId));
  if (secrets.catalogLogin && !maskedUrls.some((url) => url.includes('/xmltv.php')))
    maskedUrls.push(getMaskedGuideUrl(secrets.catalogLogin));
  return maskedUrls.map((url) => unmaskPassword(url, secrets.password));
}
