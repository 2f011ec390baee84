import { memoizeWeakly } from './memoizeWeakly';

it('loads once for each key', async () => {
  const loadValue = memoizeWeakly(jest.fn().mockResolvedValueOnce('a').mockResolvedValueOnce('b'));
  const key = {};

  expect(await Promise.all([loadValue(key), loadValue(key), loadValue({})])).toEqual([
    'a',
    'a',
    'b',
  ]);
});

it('loads again after a rejection', async () => {
  const loadValue = memoizeWeakly(
    jest.fn().mockRejectedValueOnce(new Error()).mockResolvedValueOnce('a')
  );
  const key = {};
  await loadValue(key).catch(() => {});

  expect(await loadValue(key)).toBe('a');
});
