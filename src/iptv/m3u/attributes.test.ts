import * as fc from 'fast-check';

import { parseAttributeLine, parseXtreamLine } from './attributes';

it('parses an Xtream line to the same result on both paths', () => {
  const characters = ['a', 'İ', ' ', ',', '=', "'"];
  const value = fc.string({ unit: fc.constantFrom(...characters) });
  const title = fc.string({ unit: fc.constantFrom(...characters, '"') });

  fc.assert(
    fc.property(value, value, value, value, title, (id, name, logo, group, text) => {
      const line = `#EXTINF:-1 tvg-id="${id}" tvg-name="${name}" tvg-logo="${logo}" group-title="${group}",${text}`;
      const expected = parseAttributeLine(line, '#EXTINF:'.length);

      expect(parseXtreamLine(line) ?? expected).toEqual(expected);
    }),
    { seed: 1, numRuns: 500, examples: [['', '', '', '', 'radio="true",Kuzey FM']] }
  );
});
