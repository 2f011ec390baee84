import { listGuideSources } from '~/db/catalog/guideSources';
import type { Storage } from '~/db/storage';
import { findCountryChoice } from '~/db/user/countryChoices';
import type { PlaylistSecrets } from '~/db/user/playlistSecrets';
import { unmaskPassword } from '~/iptv/credentials';
import { selectGuideUrls } from '~/iptv/xmltv/selectGuideUrls';
import { getMaskedGuideUrl } from '~/iptv/xtream/urls';
import { ImportError } from '~/utils/errors';

/** Returns the XMLTV sources of a playlist. For each channel, an earlier source has precedence. */
export async function listGuideUrls(
  { catalogs, userDatabase }: Storage,
  playlistId: string,
  secrets: PlaylistSecrets | null,
  deviceCountries: string[] = []
): Promise<string[]> {
  if (!secrets)
    throw new ImportError('credentials-missing', `No secrets exist for playlistId=${playlistId}`);
  if (secrets.epgUrl) return [secrets.epgUrl];

  const choice = await findCountryChoice(userDatabase, playlistId);
  const keptCodes = choice?.codes?.filter((code) => code !== null) ?? [];
  const maskedUrls = selectGuideUrls(
    await listGuideSources(await catalogs.getDatabase(playlistId)),
    keptCodes.length > 0 ? keptCodes : deviceCountries
  );
  if (secrets.catalogLogin && !maskedUrls.some((url) => url.includes('/xmltv.php')))
    maskedUrls.push(getMaskedGuideUrl(secrets.catalogLogin));
  return maskedUrls.map((url) => unmaskPassword(url, secrets.password));
}
