import keyBy from 'lodash/keyBy';

import { listEpisodeOutlines, saveAddedTimes } from '~/db/catalog/episodeOutlines';
import { findItemsByTitle } from '~/db/catalog/itemPages';
import { findItem, findItems, type Series } from '~/db/catalog/items';
import {
  findProviderInfo,
  listFetchedItemIds,
  saveProviderInfo,
} from '~/db/catalog/providerDetails';
import { createFullScope, type CatalogScope } from '~/db/catalog/scope';
import type { Database } from '~/db/database';
import { getCatalogItemId } from '~/db/user/itemTargets';
import { findApiLogin } from '~/db/user/playlistSecrets';
import { listCheckedSeries } from '~/db/user/seriesHistory';
import { getMaskedStreamUrlPrefix, type XtreamLogin } from '~/iptv/xtream/urls';
import { foldText } from '~/utils/text';

import { dateAddedEpisodes } from './addedEpisodes';
import type { CatalogSourceContext } from './catalogSource';

type Scopes = { previousScope: CatalogScope; newScope: CatalogScope };

/** Adds to `newCatalog` what only `previousCatalog` knows about episodes. */
export async function carryOverEpisodes(
  userDatabase: Database,
  { playlist, secrets }: Pick<CatalogSourceContext, 'playlist' | 'secrets'>,
  { previousCatalog, newCatalog }: { previousCatalog: Database; newCatalog: Database }
): Promise<void> {
  const scopes = {
    previousScope: createFullScope(previousCatalog),
    newScope: createFullScope(newCatalog),
  };
  const login = playlist.type === 'api' ? findApiLogin(playlist, secrets) : null;
  if (login) return copyFetchedEpisodes(scopes, login);

  const seriesIds = (await listCheckedSeries(userDatabase, playlist.id)).map(getCatalogItemId);
  for (const series of await findItems(scopes.previousScope, 'series', seriesIds))
    await dateListedEpisodes(scopes, series);
}

/** An API import lists no episodes. The copied ones are due for a check at once. */
async function copyFetchedEpisodes(
  { previousScope, newScope }: Scopes,
  login: XtreamLogin
): Promise<void> {
  const urlPrefix = getMaskedStreamUrlPrefix(login, 'series');
  const itemIds = await listFetchedItemIds(previousScope.database);
  const newSeriesById = keyBy(await findItems(newScope, 'series', itemIds), 'id');
  for (const previousSeries of await findItems(previousScope, 'series', itemIds)) {
    const newSeries = newSeriesById[previousSeries.id];
    if (!newSeries || !isSameSeries(previousSeries, newSeries)) continue;
    const info = await findProviderInfo(previousScope.database, previousSeries.id);
    // The URL of another server or username must not be completed with the new password.
    if (info?.episodes.every(({ streamUrl }) => streamUrl.startsWith(urlPrefix)))
      await saveProviderInfo(newScope.database, { ...info, fetchedAtMs: 0 });
  }
}

/** A provider that renumbers its library gives an id to another series, or to another version. */
function isSameSeries(previousSeries: Series, newSeries: Series): boolean {
  const getName = ({ cleanName, year, label }: Series) => foldText(`${cleanName};${year};${label}`);
  return getName(previousSeries) === getName(newSeries);
}

/** An M3U import lists every episode, but not when it was added. */
async function dateListedEpisodes(
  { previousScope, newScope }: Scopes,
  previousSeries: Series
): Promise<void> {
  const newSeries = await findSuccessor(newScope, previousSeries);
  if (!newSeries) return;
  const previousOutlines = await listEpisodeOutlines(previousScope, [previousSeries]);
  const newOutlines = await listEpisodeOutlines(newScope, [newSeries]);
  const datedEpisodes = dateAddedEpisodes(
    newOutlines.get(newSeries.id) ?? [],
    previousOutlines.get(previousSeries.id) ?? []
  ).filter(({ addedAtSec }) => addedAtSec !== null);
  if (datedEpisodes.length > 0)
    await saveAddedTimes(newScope.database, newSeries.id, datedEpisodes);
}

/** The id of an M3U series changes with the name of its category. */
async function findSuccessor(scope: CatalogScope, series: Series): Promise<Series | undefined> {
  return (
    (await findItem(scope, 'series', series.id)) ??
    (await findItemsByTitle(scope, 'series', series.cleanName)).find((candidate) =>
      isSameSeries(series, candidate)
    )
  );
}
