import { foldText, splitOnce } from '~/utils/text';

import { normalizeName } from '../names/normalizeName';
import { getCountry, parseGuideIdCountry, type RegionCode } from '../names/regions';
import type { StreamOptions } from '../types';
import { getNameCountry, parseGuideName } from './guideNames';
import type { XmltvChannel } from './scanner';

// A playlist channel matches the guide channel that shares its earliest key. A name key ends with
// `|` and a country, which is empty where the guide states none.

export type MatchableChannel = {
  providerName: string;
  groupKey: string;
  code: RegionCode | null;
  isRadio: boolean;
  epgChannelId: string | null;
  streamOptions: StreamOptions | null;
};

export type GuideChannelName = { id: string; name: string };

/** The viewer's manual match of a playlist channel. `none` leaves it without a guide. */
export type GuideChoice = GuideChannelName | 'none';

/** Keyed by `groupKey`. */
export type GuideChoices = ReadonlyMap<string, GuideChoice>;

/** The import gives this key to the guide channel that any version of the group matches best. */
export const GROUP_KEY_PREFIX = 'group:';
/** For playlist channels without a country. The import removes it where countries share a name. */
export const ANY_COUNTRY = '*';

const createFoldedIdKey = (id: string) => `folded:${foldText(id)}`;

export function createIdKeys(id: string): string[] {
  return [`id:${id}`, createFoldedIdKey(id)];
}

/** Tells apart the channels of two sources that use one id. */
export function createExactKey({ id, name }: GuideChannelName): string {
  return `exact:${id}|${name}|`;
}

/** The name precedes the id, because a guide that renumbers gives the id to another channel. */
export function createChoiceKeys(choice: GuideChoice): string[] {
  if (choice === 'none') return [];
  const cleanNameKey = createNameKeys({ id: choice.id, displayNames: [choice.name] }).slice(0, 1);
  return [createExactKey(choice), ...cleanNameKey, ...createIdKeys(choice.id)];
}

export function getGuideCountry({ id, displayNames }: XmltvChannel): string | null {
  return displayNames.map(getNameCountry).find(Boolean) ?? parseGuideIdCountry(id);
}

/** Returns the name keys of a guide channel. */
export function createNameKeys({ id, displayNames }: XmltvChannel): string[] {
  const country = getGuideCountry({ id, displayNames });
  const countries = country ? [country, ANY_COUNTRY] : [''];
  const keys = displayNames.flatMap((name) => {
    const { cleanName, coreName } = parseGuideName(name, country);
    return [
      ...formatKeys('clean', cleanName, countries),
      ...formatKeys('core', coreName, countries),
    ];
  });
  return [...new Set(keys)];
}

/** These are enough for a channel that the import has seen, and need no parsing of its name. */
export function createIdAndGroupKeys(channel: MatchableChannel): string[] {
  const id = channel.epgChannelId?.trim();
  const keys = id ? createIdKeys(id) : [];
  // iptv-org appends the feed, as in `Vadi.tr@SD`.
  if (id?.includes('@')) keys.push(createFoldedIdKey(splitOnce(id, '@')[0]));
  keys.push(GROUP_KEY_PREFIX + channel.groupKey);
  return keys;
}

/** Returns the keys of a playlist channel, from the most to the least specific. */
export function createMatchKeys(channel: MatchableChannel): string[] {
  const keys = createIdAndGroupKeys(channel);
  const country = getCountry(channel.code);
  const countries = country ? [country, ''] : ['', ANY_COUNTRY];
  const names = listNames(channel).map((name) => parseGuideName(name, country));
  for (const { cleanName } of names) keys.push(...formatKeys('clean', cleanName, countries));
  // The radio station `Vadi Pop` has another schedule than `Vadi Pop TV`.
  if (!channel.isRadio)
    for (const { coreName } of names) keys.push(...formatKeys('core', coreName, countries));
  return keys;
}

/** A guide that version 1 imported has these name keys until its next import. */
export function createVersion1Keys(channel: MatchableChannel): string[] {
  return listNames(channel).map(
    (name) => `name:${foldText(normalizeName(name.replaceAll('_', ' ')))}`
  );
}

function listNames({ providerName, streamOptions }: MatchableChannel): string[] {
  return streamOptions?.epgName ? [streamOptions.epgName, providerName] : [providerName];
}

function formatKeys(type: string, name: string, countries: string[]): string[] {
  return name === '' ? [] : countries.map((country) => `${type}:${name}|${country}`);
}
