import { ImportError, UnexpectedBodyError } from '~/utils/errors';
import { memoizeParser } from '~/utils/memoizeParser';

import { assertWithinLimit, type ImportLimits } from '../limits';
import { DESCRIPTION_TAG, findChildText, listChildTexts, NAME_TAG, TITLE_TAG } from './childTexts';
import { decodeText, isTagAt, normalizeMarkup, readElement, type XmlElement } from './markup';
import { parseXmltvTime } from './time';
import type { TextSink } from '../m3u/lineSplitter';

export type XmltvChannel = { id: string; displayNames: string[] };

export type XmltvProgramme = {
  channelId: string;
  startSec: number;
  /** Null when `stop` is missing, invalid or not after `start`. */
  endSec: number | null;
  title: string;
  description: string | null;
  catchupId: string | null;
};

export type XmltvScannerOptions = {
  limits: ImportLimits;
  /** Selects among the translations of a title or description. */
  language: string;
  /** The programmes of a channel are skipped when this returns true. */
  isChannelSkipped(channelId: string): boolean;
  onChannel(channel: XmltvChannel): void;
  onProgramme(programme: XmltvProgramme): void;
};

const MAX_CACHED_TIME_COUNT = 50_000;

/** Creates a streaming XMLTV scanner. It skips an invalid element instead of rejecting the guide. */
export function createXmltvScanner(options: XmltvScannerOptions): TextSink {
  const { limits, language, isChannelSkipped, onChannel, onProgramme } = options;
  // The same start and stop times recur on every channel.
  const getTimeSec = memoizeParser(
    (text) => parseXmltvTime(decodeText(text)),
    MAX_CACHED_TIME_COUNT
  );
  let unfinishedSection = '';
  let unfinishedElement = '';
  let rootState: 'absent' | 'open' | 'closed' = 'absent';

  function emitProgramme({ attributes, content }: XmlElement): void {
    const channelId = decodeText(attributes.channel ?? '');
    if (channelId === '' || isChannelSkipped(channelId)) return;
    const startSec = getTimeSec(attributes.start ?? '');
    const title = findChildText(content, TITLE_TAG, language);
    if (startSec === null || title === null) return;

    const endSec = getTimeSec(attributes.stop ?? '');
    const catchupId = attributes['catchup-id'];
    onProgramme({
      channelId,
      startSec,
      endSec: endSec !== null && endSec > startSec ? endSec : null,
      title,
      description: findChildText(content, DESCRIPTION_TAG, language),
      catchupId: (catchupId && decodeText(catchupId)) || null,
    });
  }

  function emitChannel({ attributes, content }: XmlElement): void {
    const id = decodeText(attributes.id ?? '');
    const displayNames = listChildTexts(content, NAME_TAG).map(({ text }) => text);
    if (id !== '') onChannel({ id, displayNames });
  }

  /** Returns the index after the tag or element at `index`, or null when `markup` ends inside it. */
  function scanTag(markup: string, index: number): number | null {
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
