import * as fc from 'fast-check';

import { isProviderMatch, isTitleMatch, selectBestMatch } from './titleMatch';
import { createTmdbDetails } from '../../test/fakes/createFakeTmdb';

describe('isTitleMatch', () => {
  it.each([
    ['IŞIKLI YOL', 'Işıklı Yol'],
    ['Isikli Yol', 'Işıklı Yol'],
    ['Salt & Ember', 'Salt and Ember'],
    ['Last Harbor Light', 'The Last Harbor Light'],
    ['Nightferry', 'Night-Ferry'],
    ['Keepers Log', 'Keeper’s Log'],
    ['Deep Hush 2', 'Deep Hush II'],
    ['Deep Hush - Part Two', 'Deep Hush: Part Two'],
  ])('accepts %s for %s', (title, tmdbTitle) => {
    expect(isTitleMatch({ title, year: null }, createTmdbDetails({ title: tmdbTitle }))).toBe(true);
  });

  it.each([
    ['Deep Hush 2', 'Deep Hush'],
    ['Deep Hush', 'Deep Hush 2'],
    ['Deep Hush - The Return', 'Deep Hush'],
    ['Deep Rush', 'Deep Hush'],
    ['???', '!!!'],
  ])('rejects %s for %s', (title, tmdbTitle) => {
    expect(isTitleMatch({ title, year: null }, createTmdbDetails({ title: tmdbTitle }))).toBe(
      false
    );
  });

  it.each([
    [2023, true],
    [2025, true],
    [2022, false],
    [null, false],
  ])('for a 2024 item and a TMDB year of %s returns %s', (year, expected) => {
    const candidate = createTmdbDetails({ title: 'Deep Hush', year });

    expect(isTitleMatch({ title: 'Deep Hush', year: 2024 }, candidate)).toBe(expected);
  });

  it.each(['Son Fener', 'Son Fener - Harbor Light', 'Harbor Light (Son Fener)'])(
    'accepts the original title in %s',
    (title) => {
      const candidate = createTmdbDetails({ title: 'Harbor Light', originalTitle: 'Son Fener' });

      expect(isTitleMatch({ title, year: null }, candidate)).toBe(true);
    }
  );

  it('accepts a title whose last word was read as the year', () => {
    const candidate = createTmdbDetails({ title: 'Harbor Light 1984', year: 2020 });

    expect(isTitleMatch({ title: 'Harbor Light', year: 1984 }, candidate)).toBe(true);
  });

  it('never accepts a title for its numbered sequel', () => {
    const property = fc.property(fc.string({ unit: 'grapheme' }), (title) => {
      const sequel = createTmdbDetails({ title: `${title} 2` });
      return !isTitleMatch({ title, year: null }, sequel);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('isProviderMatch', () => {
  it.each([
    ['Deep Hush Extended Cut', 2024, true],
    ['Deep Hush Extended Cut', null, false],
    ['Orbit of Ash', 2024, false],
    ['Deep Hush', 1990, false],
  ])('for %s (%s) returns %s', (title, year, expected) => {
    const candidate = createTmdbDetails({ title: 'Deep Hush', year: 2024 });

    expect(isProviderMatch({ title, year }, candidate)).toBe(expected);
  });
});

describe('selectBestMatch', () => {
  const original = createTmdbDetails({ id: 1, year: 2023, voteCount: 900 });
  const remake = createTmdbDetails({ id: 2, year: 2024, voteCount: 300 });
  const shortFilm = createTmdbDetails({ id: 3, year: 2010, voteCount: 4 });

  it('prefers the exact year to more votes', () => {
    expect(selectBestMatch({ year: 2024 }, [original, remake])).toBe(remake);
  });

  it('selects the match that has over ten times the votes of the others', () => {
    expect(selectBestMatch({ year: null }, [shortFilm, original])).toBe(original);
  });

  it('returns null for matches with comparable votes', () => {
    expect(selectBestMatch({ year: null }, [original, remake])).toBeNull();
  });
});
