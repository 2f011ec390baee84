import { getTrackName, selectTrack } from './tracks';

const TRACKS = [
  { id: '1', label: '', language: 'tur' },
  { id: '2', label: '', language: 'en' },
  { id: '3', label: 'Commentary', language: 'en' },
  { id: '4', label: '', language: null },
];

it.each([
  ['tr', '', 'Türkçe'],
  ['Turkish', 'Turkish', 'Türkçe'],
  ['en-US', 'English 5.1', 'English 5.1'],
  ['ger', 'Commentary', 'Deutsch · Commentary'],
  ['Welsh', 'Welsh', 'Welsh'],
  ['und', '', ''],
])('names language=%s with label="%s" as "%s"', (language, label, expectedName) => {
  expect(getTrackName({ id: '1', language, label })).toBe(expectedName);
});

it.each([
  ['the first track in the remembered language', null, 'English', '2'],
  ['the chosen track among several of one language', TRACKS[2], 'English', '3'],
  [
    "by language when the chosen id is another engine's",
    { id: '1', label: '', language: 'English' },
    'English',
    '2',
  ],
  ['nothing when the language is absent', null, 'Deutsch', undefined],
  ['nothing without a preference', null, null, undefined],
])('selects %s', (_, chosenTrack, languageName, expectedId) => {
  expect(selectTrack(TRACKS, { chosenTrack, languageName })?.id).toBe(expectedId);
});

it.each([
  ['Türkçe', ['Forced', ''], ''],
  ['Türkçe · Forced', ['', 'Forced'], 'Forced'],
  ['Türkçe · 5.1', ['Stereo', '5.1'], '5.1'],
  ['Türkçe', ['ZORUNLU', 'Tam'], 'Tam'],
  ['Türkçe · Forced', ['Full', 'Turkish (forced)'], 'Turkish (forced)'],
  ['Türkçe · SDH', ['Forced', ''], ''],
  [null, ['Commentary', ''], ''],
  ['Türkçe', ['Forced'], 'Forced'],
])('after "%s", selects from the labels %j "%s"', (trackName, labels, expectedLabel) => {
  const tracks = labels.map((label) => ({ id: label, label, language: 'tr' }));

  const track = selectTrack(tracks, { chosenTrack: null, languageName: 'Türkçe', trackName });

  expect(track.label).toBe(expectedLabel);
});

it('selects a track without a language by its label', () => {
  const tracks = ['Orijinal', 'Dublaj'].map((label) => ({ id: label, label, language: null }));

  const track = selectTrack(tracks, { chosenTrack: null, languageName: null, trackName: 'Dublaj' });

  expect(track.id).toBe('Dublaj');
});
