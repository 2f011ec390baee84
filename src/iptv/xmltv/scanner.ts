import { ImportError, UnexpectedBodyError } from '~/utils/errors';
import { memoizeLast, memoizeParser } from '~/utils/memoizeParser';

import { assertWithinLimit, type ImportLimits } from '../limits';
import {
  DESCRIPTION_TAG,
  findTranslation,
  listChildTexts,
  NAME_TAG,
  TITLE_TAG,
  type ChildText,
} from './childTexts';
import { matchCommonProgramme, type CommonProgramme } from './commonProgramme';
import { decodeText, isTagAt, normalizeMarkup, readElement, type XmlElement } from './markup';
import { parseUtcOffsetMinutes, parseXmltvTime } from './time';
import type { TextSink } from '../m3u/lineSplitter';

export type XmltvChannel = { id: string; displayNames: string[] };

/** By language. It omits a text that the guide lacks in that language, or lists first. */
export type Translations = Record<string, { title?: string; description?: string }>;

export type XmltvProgramme = {
  channelId: string;
  startSec: number;
  /** Null when `stop` is missing, invalid or not after `start`. */
  endSec: number | null;
  title: string;
  description: string | null;
  catchupId: string | null;
  translations: Translations | null;
  utcOffsetMinutes: number | null;
};

export type XmltvScannerOptions = {
  limits: ImportLimits;
  /** The languages whose translations are read. */
  languages: readonly string[];
  /** A programme's texts are not read when this returns true. `endSec` is `startSec` without a stop. */
  isProgrammeSkipped(channelId: string, startSec: number, endSec: number): boolean;
  onChannel(channel: XmltvChannel): void;
  onProgramme(programme: XmltvProgramme): void;
};

const MAX_CACHED_TIME_COUNT = 50_000;

function parseTimeAttribute(value: string) {
  const text = decodeText(value);
  return { timeSec: parseXmltvTime(text), utcOffsetMinutes: parseUtcOffsetMinutes(text) };
}

/** Creates a streaming XMLTV scanner. It skips an invalid element instead of rejecting the guide. */
export function createXmltvScanner(options: XmltvScannerOptions): TextSink {
  const { limits, languages, isProgrammeSkipped, onChannel, onProgramme } = options;
  // A start repeats the previous stop, and the same times recur on every channel.
  const getTime = memoizeLast(memoizeParser(parseTimeAttribute, MAX_CACHED_TIME_COUNT));
  const decodeChannelId = memoizeLast(decodeText);
  let unfinishedSection = '';
  let unfinishedElement = '';
  let rootState: 'absent' | 'open' | 'closed' = 'absent';

  /** Returns a programme without texts, or null for an invalid or skipped one. */
  function createProgramme(channel = '', start = '', stop = ''): XmltvProgramme | null {
    const channelId = decodeChannelId(channel);
    const { timeSec: startSec, utcOffsetMinutes } = getTime(start);
    if (channelId === '' || startSec === null) return null;
    const stopSec = getTime(stop).timeSec;
    const endSec = stopSec !== null && stopSec > startSec ? stopSec : null;
    if (isProgrammeSkipped(channelId, startSec, endSec ?? startSec)) return null;
    return {
      channelId,
      startSec,
      endSec,
      title: '',
      description: null,
      catchupId: null,
      translations: null,
      utcOffsetMinutes,
    };
  }

  function emitProgramme({ attributes, content }: XmlElement): void {
    const programme = createProgramme(attributes.channel, attributes.start, attributes.stop);
    if (!programme) return;
    const titles = listChildTexts(content, TITLE_TAG);
    if (!titles[0]) return;
    const descriptions = listChildTexts(content, DESCRIPTION_TAG);
    programme.title = titles[0].text;
    programme.description = descriptions[0]?.text ?? null;
    programme.catchupId = decodeText(attributes['catchup-id'] ?? '') || null;
    if (titles.length > 1 || descriptions.length > 1)
      programme.translations = readTranslations(content, titles, descriptions);
    onProgramme(programme);
  }

  function emitCommonProgramme(match: CommonProgramme): void {
    // Array destructuring would create an iterator for each programme.
    const { 1: start, 2: stop, 3: channel, 4: title, 5: description = '' } = match;
    const programme = createProgramme(channel, start, stop);
    if (!programme) return;
    programme.title = decodeText(title);
    programme.description = decodeText(description) || null;
    if (programme.title !== '') onProgramme(programme);
  }

  function readTranslations(
    content: string,
    titles: ChildText[],
    descriptions: ChildText[]
  ): Translations {
    function findText(children: ChildText[], language: string): string | undefined {
      const text = findTranslation(content, children, language);
      return text === children[0]?.text ? undefined : text;
    }
    return Object.fromEntries(
      languages.map((language) => [
        language,
        { title: findText(titles, language), description: findText(descriptions, language) },
      ])
    );
  }

  function emitChannel({ attributes, content }: XmlElement): void {
    const id = decodeText(attributes.id ?? '');
    const displayNames = listChildTexts(content, NAME_TAG).map(({ text }) => text);
    if (id !== '') onChannel({ id, displayNames });
  }

  /** Returns the index after the tag or element at `index`, or null when `markup` ends inside it. */
  function scanTag(markup: string, index: number): number | null {
    const match = matchCommonProgramme(markup, index);
    if (match) {
      emitCommonProgramme(match);
      return index + match[0].length;
    }
    if (isTagAt(markup, '<programme', index)) {
      const element = readElement(markup, index + '<programme'.length, '</programme');
      if (element) emitProgramme(element);
      return element && element.endIndex;
    }
    if (isTagAt(markup, '<channel', index)) {
      const element = readElement(markup, index + '<channel'.length, '</channel');
      if (element) emitChannel(element);
      return element && element.endIndex;
    }

    const tagEndIndex = markup.indexOf('>', index);
    if (tagEndIndex === -1) return null;
    if (isTagAt(markup, '<tv', index))
      rootState = markup[tagEndIndex - 1] === '/' ? 'closed' : 'open';
    if (isTagAt(markup, '</tv', index)) rootState = 'closed';
    // Of several `<` before one `>`, only the last can start a tag.
    return Math.max(index + 1, markup.lastIndexOf('<', tagEndIndex));
  }

  /** Returns the part of `markup` that needs more input. */
  function scanMarkup(markup: string): string {
    let index = markup.indexOf('<');
    while (index !== -1) {
      const endIndex = scanTag(markup, index);
      if (endIndex === null) return markup.slice(index);
      index = markup.indexOf('<', endIndex);
    }
    return '';
  }

  return {
    write(text) {
      const { markup, remainder } = normalizeMarkup(unfinishedSection + text);
      unfinishedSection = remainder;
      unfinishedElement = scanMarkup(unfinishedElement + markup);
      assertWithinLimit(limits, 'maxLineLength', unfinishedElement.length + remainder.length);
    },
    end() {
      if (rootState === 'absent')
        throw new UnexpectedBodyError('invalid-format', 'Body has no <tv> element');
      if (rootState === 'open') throw new ImportError('incomplete', 'Body ends before </tv>');
    },
  };
}
