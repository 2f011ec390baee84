import { createKnownCategory } from '~/parental/categoryMatching';

import { createCategoryLabeler } from './categoryLabels';

function listLabels(names, hiddenNames = []) {
  const categories = names.map((name) => ({
    ...createKnownCategory('home', { kind: 'live', name }),
    hidden: hiddenNames.includes(name),
  }));
  return categories.map(createCategoryLabeler(categories));
}

it.each([
  [
    'omits the code of the only country',
    ['┃TR┃ SPOR ᴴᴰ', 'TR | Haber', 'Kids'],
    ['SPOR', 'Haber', 'Kids'],
  ],
  [
    'keeps the codes of several countries',
    ['TR| Spor', 'UK: Sport', 'AR | Kids'],
    ['TR · Spor', 'UK · Sport', 'AR · Kids'],
  ],
  ['keeps the tags that distinguish two names', ['TR | SPOR', 'TR | SPOR 4K'], ['SPOR', 'SPOR 4K']],
  [
    'does not repeat a code that the name has',
    ['AF | AFRICA', 'TR | Spor'],
    ['AFRICA', 'TR · Spor'],
  ],
])('%s', (_title, names, expectedLabels) => {
  expect(listLabels(names)).toEqual(expectedLabels);
});

it('keeps the code only on the categories of a hidden country', () => {
  expect(listLabels(['TR | Spor', 'DE | Sport'], ['DE | Sport'])).toEqual(['Spor', 'DE · Sport']);
});
