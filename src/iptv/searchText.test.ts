import * as fc from 'fast-check';

import { splitAtMatches, toSearchText } from './searchText';

it.each([
  ['IŞIKLI İskele', 'isikli iskele'],
  ['Fenerci’nin Defteri', 'fenercinin defteri'],
  ['(500) Pines: X-Ray!', '500 pines x ray'],
])('indexes %s as %s', (title, expectedText) => {
  expect(toSearchText(title)).toBe(expectedText);
});

it.each([
  ['Old Harborview', 'harbor', ['Harbor']],
  ['Volta Sport', 'sp vo', ['Vo', 'Sp']],
  ['Işıklı Yerel', 'isik', ['Işık']],
  ['Fenerci’nin Defteri', 'fenercin', ['Fenerci’n']],
  ['Harborview', 'view', []],
  ['TRT 1', 'trt1', ['TRT 1']],
  ['TV8', 'tv 8', ['TV8']],
  ['G.O.R.A.', 'gora', ['G.O.R.A']],
  ["L'Avventura", 'avv', ['Avv']],
])('highlights in %s the prefixes that %s matches', (title, query, expectedMatches) => {
  const matches = splitAtMatches(title, query).filter(({ isMatch }) => isMatch);

  expect(matches.map(({ text }) => text)).toEqual(expectedMatches);
});

it('splits any title into segments that join to the title', () => {
  const text = fc.string({ unit: 'grapheme' });
  const joinSegments = (segments) => segments.map((segment) => segment.text).join('');

  fc.assert(
    fc.property(text, (title) => joinSegments(splitAtMatches(title, title.slice(0, 3))) === title),
    { seed: 1 }
  );
});
