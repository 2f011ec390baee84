import * as fc from 'fast-check';
import pickBy from 'lodash/pickBy';

import { importApiRows } from '../../../test/importApiRows';
import { INITIAL_ROWS, providerHistories } from '../../../test/providerMutations';
import { addFavoriteVersions, listFavorites } from '../../../test/viewerLibrary';

const PARAMETERS = { seed: 15, numRuns: 15 };

/** A row's image is the one field that no mutation changes and no matching rule reads. */
const getImageUrl = (item) => item.logoUrl ?? item.posterUrl;

async function readImageUrlsByFavorite(library) {
  const favorites = await listFavorites(library);
  return Object.fromEntries(
    favorites.map(({ target, item }) => [target.position, getImageUrl(item)])
  );
}

async function importWithFavorites() {
  const library = await importApiRows(INITIAL_ROWS);
  await addFavoriteVersions(
    library,
    INITIAL_ROWS.map(({ name }) => name)
  );
  return library;
}

it('never lets a favorite name another item, and lists it whenever the provider does', async () => {
  const property = fc.asyncProperty(providerHistories, async (refreshes) => {
    const library = await importWithFavorites();
    const initialUrls = await readImageUrlsByFavorite(library);

    for (const { rows, isPurged } of refreshes) {
      if (isPurged) await library.purgeCatalog();
      await library.refreshRows(rows);

      const isListed = (imageUrl) => rows.some((row) => row.stream_icon === imageUrl);
      expect(await readImageUrlsByFavorite(library)).toEqual(pickBy(initialUrls, isListed));
    }
  });

  await fc.assert(property, PARAMETERS);
});
