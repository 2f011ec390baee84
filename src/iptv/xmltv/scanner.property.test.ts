import * as fc from 'fast-check';
import escape from 'lodash/escape';
import { SaxesParser } from 'saxes';

import { ImportError } from '~/utils/errors';

import { parseXmltvTime } from './time';
import { formatXmltvTime } from '../../../dev/provider/guide/formatXmltv';
import { scanGuide } from '../../../test/scanGuide';

fc.configureGlobal({ seed: 20270107, numRuns: 200 });

const TOKENS = [
  'News',
  'Işık',
  '📺',
  ' ',
  '&',
  '&amp;',
  '<',
  '>',
  '"',
  "'",
  '=',
  '/',
  ']',
  '<![CDATA[',
  '</title>',
  '</programme>',
  '<programme ',
  ' start="1"',
  '</tv>',
];

const joinParts = (parts) => parts.join('');
const joinArray = (arbitrary, maxLength) => fc.array(arbitrary, { maxLength }).map(joinParts);

const textArbitrary = joinArray(fc.constantFrom(...TOKENS), 4);
const spaceArbitrary = fc.constantFrom('', '', ' ', '\n\t');
const commentArbitrary = textArbitrary.map((text) => `<!--${text}-->`);
const contentArbitrary = joinArray(
  fc.oneof(
    textArbitrary.map(escape),
    textArbitrary.map((text) =>
      joinParts(Array.from(text, (character) => `&#${character.codePointAt(0)};`))
    ),
    textArbitrary.filter((text) => !text.includes(']]>')).map((text) => `<![CDATA[${text}]]>`),
    commentArbitrary
  ),
  3
);
const timeArbitrary = fc.integer({ min: 0, max: 2 ** 31 }).map(formatXmltvTime);

function createAttributeArbitrary([name, valueArbitrary]) {
  return fc
    .tuple(valueArbitrary, spaceArbitrary, fc.constantFrom('"', "'"))
    .map(
      ([value, space, quote]) =>
        ` ${name}${space}=${space}${quote}${escape(value).replaceAll('&gt;', '>')}${quote}`
    );
}

function createElementArbitrary(name, valuesByAttribute, childrenArbitrary) {
  const attributesArbitrary = fc
    .tuple(...Object.entries(valuesByAttribute).map(createAttributeArbitrary))
    .chain((attributes) => fc.shuffledSubarray(attributes, { minLength: attributes.length - 1 }));
  return fc
    .tuple(attributesArbitrary.map(joinParts), spaceArbitrary, childrenArbitrary)
    .map(([attributes, space, children]) =>
      children === ''
        ? `<${name}${attributes}${space}/>`
        : `<${name}${attributes}${space}>${children}</${name}${space}>`
    );
}

function createChildrenArbitrary(names) {
  const attributes = { lang: fc.constantFrom('en', 'tr') };
  const elements = names.map((name) => createElementArbitrary(name, attributes, contentArbitrary));
  return joinArray(fc.oneof(...elements, commentArbitrary), 8);
}

const guideArbitrary = joinArray(
  fc.oneof(
    createElementArbitrary(
      'channel',
      { id: textArbitrary },
      createChildrenArbitrary(['display-name', 'url'])
    ),
    createElementArbitrary(
      'programme',
      {
        channel: textArbitrary,
        start: timeArbitrary,
        stop: timeArbitrary,
        'pdc-start': timeArbitrary,
        'catchup-id': textArbitrary,
      },
      createChildrenArbitrary(['title', 'title', 'desc', 'sub-title', 'description'])
    ),
    commentArbitrary
  ),
  12
).map((elements) => `<?xml version="1.0"?><!DOCTYPE tv SYSTEM "xmltv.dtd"><tv>${elements}</tv>`);

function parseTree(xml) {
  const openElements = [{ children: [], text: '' }];
  const appendText = (text) => (openElements.at(-1).text += text);
  const parser = new SaxesParser();
  parser.on('opentag', ({ name, attributes }) => {
    const element = { name, attributes, children: [], text: '' };
    openElements.at(-1).children.push(element);
    openElements.push(element);
  });
  parser.on('closetag', () => openElements.pop());
  parser.on('text', appendText);
  parser.on('cdata', appendText);
  parser.write(xml).close();
  return openElements[0].children[0];
}

function parseWithSaxes(xml) {
  const listChildren = (element, name) => element.children.filter((child) => child.name === name);
  const listNonEmpty = (element, name) =>
    listChildren(element, name).filter(({ text }) => text.trim());
  function findText(element, name) {
    const children = listNonEmpty(element, name);
    return (
      (children.find(({ attributes }) => attributes.lang === 'en') ?? children[0])?.text.trim() ??
      null
    );
  }

  const root = parseTree(xml);
  const channels = listChildren(root, 'channel').map((element) => ({
    id: element.attributes.id?.trim(),
    displayNames: listNonEmpty(element, 'display-name').map(({ text }) => text.trim()),
  }));
  const programmes = listChildren(root, 'programme').map((element) => {
    const startSec = parseXmltvTime(element.attributes.start ?? '');
    const endSec = parseXmltvTime(element.attributes.stop ?? '');
    return {
      channelId: element.attributes.channel?.trim(),
      startSec,
      endSec: endSec > startSec ? endSec : null,
      title: findText(element, 'title'),
      description: findText(element, 'desc'),
      catchupId: element.attributes['catchup-id']?.trim() || null,
    };
  });
  return {
    channels: channels.filter(({ id }) => id),
    programmes: programmes.filter(
      ({ channelId, startSec, title }) => channelId && startSec !== null && title
    ),
  };
}

function selectEnglishTexts({ translations, ...programme }) {
  const { title = programme.title, description = programme.description } = translations?.en ?? {};
  return { ...programme, title, description };
}

it('emits what saxes reads from a well-formed guide', () => {
  fc.assert(
    fc.property(guideArbitrary, (xml) => {
      const { channels, programmes } = scanGuide([xml]);

      expect({ channels, programmes: programmes.map(selectEnglishTexts) }).toMatchObject(
        parseWithSaxes(xml)
      );
    })
  );
});

it('emits the same elements for every chunk length', () => {
  fc.assert(
    fc.property(guideArbitrary, fc.integer({ min: 1, max: 40 }), (xml, chunkLength) => {
      const chunks = xml.match(new RegExp(`.{1,${chunkLength}}`, 'gs'));

      expect(scanGuide(chunks)).toEqual(scanGuide([xml]));
    })
  );
});

it('throws only ImportError for a corrupted guide', () => {
  fc.assert(
    fc.property(guideArbitrary, fc.nat(), textArbitrary, (xml, offset, insertedText) => {
      const index = offset % xml.length;
      try {
        scanGuide([xml.slice(0, index), insertedText, xml.slice(index + 3)]);
        return true;
      } catch (error) {
        return error instanceof ImportError;
      }
    })
  );
});
