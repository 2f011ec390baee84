import sortBy from 'lodash/sortBy';

import { toRatingSortKey, toTitleSortKey } from './sortKeys';

it.each(
  [
    ['Cuma', 'Çam', 'Dalga'],
    ['Dagon', 'Dağ', 'Daha'],
    ['Hüzün', 'Irmak', 'ışık', 'İnce', 'iz', 'Jale'],
    ['Oyun', 'Ödül', 'Park'],
    ['Su', 'Şafak', 'Tan'],
    ['Uzak', 'Üç', 'Vapur'],
    ['Kir', 'Kiraz', 'Kor'],
    ['Kız', 'Kilit'],
    ['Liman', 'Liman 2', 'Liman 10', 'Liman Yolu'],
    ['2 Pines', '10 Pines', '1917', 'Amber'],
    ['Eclipse', 'Élan', '"Ember"'],
  ].map((titles) => [titles])
)('sorts the titles %j', (titles) => {
  expect(sortBy([...titles].reverse(), toTitleSortKey)).toEqual(titles);
});

it('sorts a rating of 10 after good ratings, and no rating last', () => {
  expect(sortBy([null, 3, 10, 7.4, 8.6], toRatingSortKey)).toEqual([8.6, 7.4, 10, 3, null]);
});
