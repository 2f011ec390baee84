import { createFullScope } from '~/db/catalog/scope';
import type { GuideSelection } from '~/db/epg/playlistKeys';
import type { Storage } from '~/db/storage';
import { listGuideChoices, listReferencedGroupKeys } from '~/db/user/channelPreferences';
import { openCatalog } from '~/parental/categories';

export async function readGuideSelection(
  storage: Storage,
  playlistId: string
): Promise<GuideSelection> {
  const { database, categories } = await openCatalog(storage, playlistId);
  const hiddenCategoryIds = categories.filter(({ hidden }) => hidden).map(({ id }) => id);
  return {
    catalogScope: { ...createFullScope(database), hiddenCategoryIds },
    referencedGroupKeys: new Set(await listReferencedGroupKeys(storage.userDatabase, playlistId)),
    choices: await listGuideChoices(storage.userDatabase, playlistId),
  };
}
