import { z } from 'zod';

import { normalizeName } from './names/normalizeName';
import { createNameSchema } from './playlistForm';

export type ListForm = { name: string };

export type ListFormErrorCode = 'nameRequired' | 'nameTooLong' | 'nameTaken';

/** A list's name follows the rules of a playlist's. */
export function createListFormSchema(takenNames: string[]): z.ZodType<ListForm, ListForm> {
  return z.object({ name: z.string().transform(normalizeName).pipe(createNameSchema(takenNames)) });
}
