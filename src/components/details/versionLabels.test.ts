import { createTranslator } from '~/i18n/translator';
import { parseCategoryName } from '~/iptv/names/categories';
import { parseTitleName } from '~/iptv/names/titles';

import { listVersionLabels } from './versionLabels';

const parseVersion = (name, categoryName = 'Drama') =>
  parseTitleName(name, parseCategoryName('movie', categoryName));

it.each([
  [
    ['TR:Kum 2021 Dublaj', 'TR:Kum (2021) [Altyazılı]', '4K-TR - Kum (2021)', 'DE - Kum (2021) 4K'],
    ['Dublaj', 'Altyazılı', '4K', 'DE 4K'],
  ],
  [
    ['EN - Kum (2021)', '|DE| Kum - 2021'],
    ['EN', 'DE'],
  ],
  [
    ['Kum (2021)', 'Kum (2021) 4K', 'Kum - 2021'],
    ['Standard', '4K', 'Standard 2'],
  ],
])('labels %j as %j', (names, expected) => {
  const versions = names.map((name) => parseVersion(name));

  expect(listVersionLabels(createTranslator('en'), versions)).toEqual(expected);
});

it('labels a version without tags by what its category states', () => {
  const versions = ['Dublaj Filmler', 'Altyazılı Filmler'].map((categoryName) =>
    parseVersion('Kum (2021)', categoryName)
  );

  expect(listVersionLabels(createTranslator('tr'), versions)).toEqual(['Dublaj', 'Altyazılı']);
});
