import { scanGuide } from '../../../test/scanGuide';
import { DEFAULT_IMPORT_LIMITS } from '../limits';

const ATTRIBUTES = 'channel="a" start="19700101010000" stop="19700101020000"';
const VALID_PROGRAMME = `<programme ${ATTRIBUTES}><title>Valid</title></programme>`;

function scanProgramme(content, options) {
  return scanGuide([`<tv><programme ${ATTRIBUTES}>${content}</programme></tv>`], options)
    .programmes[0];
}

it('reads the fields of a programme', () => {
  expect(
    scanProgramme('<sub-title>Part 2</sub-title><title>News</title><desc>Today</desc>')
  ).toEqual({
    channelId: 'a',
    startSec: 3600,
    endSec: 7200,
    title: 'News',
    description: 'Today',
    catchupId: null,
    translations: null,
    utcOffsetMinutes: null,
  });
});

it.each([
  ['XML entities', 'Salt &amp; &lt;Ember&gt;', 'Salt & <Ember>'],
  ['numeric entities', '&#304;&#x15F;', 'İş'],
  ['undeclared HTML entities', 'G&uuml;n', 'Gün'],
  ['an unescaped ampersand', 'Read&copy R&B', 'Read&copy R&B'],
  ['CDATA', '<![CDATA[a &amp; </title></programme>]]>', 'a &amp; </title></programme>'],
  ['a comment', 'Ne<!-- </title> -->ws', 'News'],
  ['surrounding whitespace', '\r\n  News\r\n', 'News'],
])('reads a title with %s', (_, markup, expectedTitle) => {
  expect(scanProgramme(`<title>${markup}</title>`).title).toBe(expectedTitle);
});

it('reads the first title, and its translations', () => {
  const content =
    '<title lang="de">Nachrichten</title><title lang="en_GB">News</title><title lang="TR">Haber</title>';

  expect(scanProgramme(content)).toMatchObject({
    title: 'Nachrichten',
    translations: { en: { title: 'News' }, tr: { title: 'Haber' } },
  });
});

it.each([
  ['has no title', `<programme ${ATTRIBUTES}/>`],
  ['has an invalid start', '<programme channel="a" start="soon"><title>x</title></programme>'],
  ['has an empty channel', '<programme channel="" start="19700101"><title>x</title></programme>'],
  ['is commented out', `<!-- ${VALID_PROGRAMME} -->`],
])('skips a programme that %s', (_, markup) => {
  const { programmes } = scanGuide([`<tv>${markup}${VALID_PROGRAMME}</tv>`]);

  expect(programmes.map(({ title }) => title)).toEqual(['Valid']);
});

it('does not expand a custom entity', () => {
  const guide = `<!DOCTYPE tv [<!ENTITY x "expanded">]><tv><programme ${ATTRIBUTES}><title>&x;</title></programme></tv>`;

  expect(scanGuide([guide]).programmes[0].title).toBe('&x;');
});

it.each([
  ['an empty body', '', 'invalid-format'],
  ['an HTML page', '<!DOCTYPE html><html><title>Blocked</title></html>', 'invalid-format'],
  ['a truncated guide', `<tv>${VALID_PROGRAMME}`, 'incomplete'],
])('rejects %s', (_, body, code) => {
  expect(() => scanGuide([body])).toThrow(expect.objectContaining({ code }));
});

it.each(['<programme>', '<!--', '<![CDATA['])(
  'rejects an unterminated %s above maxLineLength',
  (opener) => {
    const limits = { ...DEFAULT_IMPORT_LIMITS, maxLineLength: 100 };

    expect(() => scanGuide([`<tv>${opener}`, 'x'.repeat(100)], { limits })).toThrow(
      expect.objectContaining({ code: 'size-limit-exceeded' })
    );
  }
);

it.each([
  '<title lang="tr"> Salt &amp; Ember </title>',
  '\n  <title>News</title>\n  <sub-title>2</sub-title>\n  <desc>Today</desc>\n  <icon src="a" />\n',
  '<title>News</title><desc></desc>',
  '<title> </title><desc>Today</desc>',
  '<title></title><title>News</title>',
  '<title lang="tr">Haber</title><category>a</category><title lang="en">News</title>',
  '<title>News</title><desc lang="tr">Bugün</desc><desc lang="en">Today</desc>',
  '<title>News</title><description>Today</description>',
])('reads %j alike in the usual and in another attribute order', (content) => {
  const attributes = 'start="19700101010000" stop="19700101020000" start_timestamp="1" channel="a"';

  const { programmes } = scanGuide([`<tv><programme ${attributes}>${content}</programme></tv>`]);

  expect(programmes[0]).toEqual(scanProgramme(content));
});
