import { findNowNext, removeOverlaps } from './programmes';

const PROGRAMMES = [
  { title: 'First', startSec: 100, endSec: 200 },
  { title: 'Second', startSec: 200, endSec: 300 },
  { title: 'Third', startSec: 400, endSec: 500 },
];

it.each([
  [99, undefined, 'First'],
  [199, 'First', 'Second'],
  [200, 'Second', 'Third'],
  [300, undefined, 'Third'],
  [400, 'Third', undefined],
])('at nowSec=%i, finds current=%s and next=%s', (nowSec, currentTitle, nextTitle) => {
  const { current, next } = findNowNext(PROGRAMMES, nowSec);

  expect([current?.title, next?.title]).toEqual([currentTitle, nextTitle]);
});

it('sorts ranges, and removes duplicates and overlaps', () => {
  const ranges = [
    { startSec: 200, endSec: 300 },
    { startSec: 100, endSec: 250 },
    { startSec: 200, endSec: 900 },
  ];

  expect(removeOverlaps(ranges)).toEqual([
    { startSec: 100, endSec: 200 },
    { startSec: 200, endSec: 300 },
  ]);
});

it('continues a range after one that it encloses', () => {
  const ranges = [
    { title: 'Show', startSec: 0, endSec: 400 },
    { title: 'Newsflash', startSec: 100, endSec: 105 },
  ];

  expect(removeOverlaps(ranges).at(-1)).toEqual({ title: 'Show', startSec: 105, endSec: 400 });
});
