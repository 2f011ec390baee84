import { memoizeLast, memoizeParser } from './memoizeParser';

function listParsedTexts(texts, maxEntryCount) {
  const parseText = jest.fn(() => null);
  texts.forEach(memoizeParser(parseText, maxEntryCount));
  return parseText.mock.calls.flat();
}

it('parses repeated text once', () => {
  expect(listParsedTexts(['a', 'b', 'a'], 2)).toEqual(['a', 'b']);
});

it('parses text again after the cache has exceeded maxEntryCount', () => {
  expect(listParsedTexts(['a', 'b', 'c', 'a'], 2)).toEqual(['a', 'b', 'c', 'a']);
});

it('caches no text of more than 300 characters', () => {
  const text = 'a'.repeat(301);

  expect(listParsedTexts([text, text], 2)).toHaveLength(2);
});

it('parses once for each run of equal texts with memoizeLast', () => {
  const parseText = jest.fn();

  ['a', 'a', 'b', 'a'].forEach(memoizeLast(parseText));

  expect(parseText.mock.calls).toEqual([['a'], ['b'], ['a']]);
});
