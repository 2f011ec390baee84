import { getMatchEntry, getResponseEntry, readThroughCache } from '~/db/user/tmdbCache';
import { toSearchText } from '~/iptv/searchText';
import type { CastMember, TmdbPerson } from '~/services/tmdb';

import type { TmdbContext } from './tmdbLookup';

export type PersonLookup = Pick<CastMember, 'id' | 'name'>;

/** Without an `id`, finds the most popular person with exactly this `name`. */
export async function findTmdbPerson(
  context: TmdbContext,
  { id, name }: PersonLookup
): Promise<TmdbPerson | null> {
  const personId = id ?? (await searchPersonId(context, name));
  return personId === null ? null : loadPerson(context, personId);
}

function searchPersonId({ client, database }: TmdbContext, name: string): Promise<number | null> {
  return readThroughCache(getMatchEntry(database, JSON.stringify(['person', name])), async () => {
    const people = await client.searchPeople(name);
    return people.find((person) => toSearchText(person.name) === toSearchText(name))?.id ?? null;
  });
}

function loadPerson(
  { client, database, language }: TmdbContext,
  tmdbId: number
): Promise<TmdbPerson | null> {
  const entry = getResponseEntry<TmdbPerson | null>(database, { type: 'person', tmdbId, language });
  return readThroughCache(entry, async () => {
    const person = await client.getPerson(tmdbId, language);
    if (!person || language === 'en' || person.biography) return person;
    return { ...person, biography: (await client.getPerson(tmdbId, 'en'))?.biography ?? null };
  });
}
