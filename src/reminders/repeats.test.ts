import { createRepeatFilter } from './repeats';

function createProgramme(title, startHour, description = null) {
  return { title, description, startSec: startHour * 3600, endSec: (startHour + 2) * 3600 };
}

const FIRST_BROADCAST = createProgramme('Live: Lodos - Poyraz', 0, 'Week 17');

it.each([
  ['LODOS – POYRAZ', 6, null],
  ['Lodos - Poyraz', 30, 'Week 17'],
  ['Lodos - Poyraz (Canlı)', 1, 'Another channel’s text'],
  ['Yayla - Lodos (Tekrar)', 6, null],
  ['Replay: Yayla - Lodos', 6, null],
  ['Yayla - Lodos (R)', 6, null],
])('rejects %j at hour %d with description %j', (...fields) => {
  expect(createRepeatFilter([FIRST_BROADCAST])(createProgramme(...fields))).toBe(false);
});

it.each([
  ['Poyraz - Lodos', 6, null],
  ['Lodos - Poyraz', 72, 'Cup final'],
  ['Lodos - Poyraz', 168, null],
  ['Lodos Tekrar Sahada', 6, null],
])('accepts %j at hour %d with description %j', (...fields) => {
  expect(createRepeatFilter([FIRST_BROADCAST])(createProgramme(...fields))).toBe(true);
});
