import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { parseCategoryName } from '~/iptv/names/categories';
import { parseChannelName } from '~/iptv/names/channels';
import { parseTitleName } from '~/iptv/names/titles';

import { RESELLER_ACCOUNT } from '../accounts';

const { library } = RESELLER_ACCOUNT;
const listGroups = () => uniq(library.listChannels().map(({ group }) => group));

it('lists its channels in 400 categories', () => {
  expect(listGroups()).toHaveLength(400);
});

it('names 40 countries in forms that the naming rules recognize', () => {
  const groups = listGroups().filter((group) => !group.startsWith('XXX'));
  const countries = uniq(groups.map((group) => parseCategoryName('live', group).country));

  expect(countries).toHaveLength(40);
  expect(countries).not.toContain(null);
});

it('starts with six versions of one channel, after a heading', () => {
  const keys = library
    .listChannels()
    .slice(1, 7)
    .map(({ name, group }) => parseChannelName(name, parseCategoryName('live', group)).nameKey);

  expect(uniq(keys)).toEqual(['live:kuzeynews|TR']);
});

it('starts with five versions of one movie', () => {
  const keys = library
    .listMovies()
    .slice(0, 5)
    .map(({ name, group }) => parseTitleName(name, parseCategoryName('movie', group)).nameKey);

  expect(uniq(keys)).toEqual(['movie:thelastharborlight|2024']);
});

it('gives its eight newest movies different posters', () => {
  const movies = uniqBy(sortBy(library.listMovies(), 'addedAtSec'), 'addedAtSec').slice(-8);

  expect(uniqBy(movies, 'artwork')).toHaveLength(8);
});
