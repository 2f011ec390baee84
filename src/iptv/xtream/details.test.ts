import { createPasswordMasker } from '../credentials';
import { parseDetails } from './details';

const maskPassword = createPasswordMasker({ username: 'deniz', password: 'secret' });
const parseInfo = (info) => parseDetails({ info }, maskPassword);

it.each([[[]], [{}], [null], [undefined]])('returns null for info %j', (info) => {
  expect(parseInfo(info)).toBeNull();
});

it.each([
  [{ plot: 'A ferry.' }],
  [[{ plot: 'A ferry.' }]],
  [{ plot: '', description: 'A ferry.' }],
])('reads the synopsis from %j', (info) => {
  expect(parseInfo(info).synopsis).toBe('A ferry.');
});

it.each([
  [['http://tv.example/a.jpg', 'http://tv.example/b.jpg'], 'http://tv.example/a.jpg'],
  ['http://tv.example/deniz/secret/a.jpg', 'http://tv.example/deniz/{password}/a.jpg'],
  [[], null],
  [null, null],
])('stores backdrop_path %j as %j', (value, expected) => {
  expect(parseInfo({ backdrop_path: value }).backdropUrl).toBe(expected);
});

it.each([{ cast: 'Ada, Efe,' }, { cast: '', actors: 'Ada,Efe' }, { cast: ['Ada', 'Efe', 'Ada'] }])(
  'reads the cast from %j',
  (info) => {
    expect(parseInfo(info).castNames).toEqual(['Ada', 'Efe']);
  }
);

it.each([
  [{ youtube_trailer: 'abcdefghijk' }, 'abcdefghijk'],
  [{ trailer: 'https://www.youtube.com/watch?v=abcdefghijk&t=1' }, 'abcdefghijk'],
  [{ trailer: 'https://other.example/page' }, null],
])('reads from %j the trailer key %j', (info, expected) => {
  expect(parseInfo(info).trailerKey).toBe(expected);
});

it.each([
  ['7.4', 7.4],
  ['7,4', 7.4],
  ['7.4/10', 7.4],
  ['3.7 / 5', 7.4],
  ['74%', 7.4],
  ['PG-13', null],
  [0, null],
  ['N/A', null],
  [74, null],
])('reads the rating %j as %j', (rating, expected) => {
  expect(parseInfo({ rating }).rating).toBe(expected);
});
