import type { z } from 'zod';

import { createListFormSchema, type ListForm } from '~/iptv/listForm';
import { getSearchWords } from '~/iptv/searchText';

/** A followed name has the rules of a list's name, and needs a word to search for. */
export function createFollowFormSchema(followedNames: string[]): z.ZodType<ListForm, ListForm> {
  return createListFormSchema(followedNames).refine(({ name }) => getSearchWords(name).length > 0, {
    path: ['name'],
    message: 'nameRequired',
  });
}
