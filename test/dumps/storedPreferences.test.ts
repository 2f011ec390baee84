import { DUMPED_VERSIONS, readStoredValues } from './openStoredData';

let mockStoredValues;

jest.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'tr' }] }));
jest.mock('react-native-mmkv', () => ({
  // The instance's id is part of the stored format too.
  createMMKV: ({ id }) => ({
    getString: (key) => (id === 'obsPersist' ? mockStoredValues.get(key) : undefined),
  }),
}));

/** Evaluates the store's module on the MMKV values of `version`, as a launch does. */
function loadStore(version, moduleName, storeName) {
  mockStoredValues = readStoredValues(version, 'mmkv');
  jest.resetModules();
  return jest.requireActual(`~/store/store-${moduleName}`)[storeName].peek();
}

describe.each(DUMPED_VERSIONS)('the MMKV values of version %s', (version) => {
  it.each([
    ['settings', 'settingsStore$', { theme: 'light', palette: 2, language: 'en', engine: 'alt' }],
    ['settings', 'settingsStore$', { parentalEnabled: true, activePlaylistId: 'home' }],
    ['browsing', 'sortOrders$', { movie: 'year', series: 'provider' }],
    ['player', 'playerStore$', { languageNames: { audio: 'Türkçe', subtitle: null } }],
    ['subtitles', 'subtitleStore$', { language: 'tr' }],
  ])('set %s.%s to %j', (moduleName, storeName, expected) => {
    expect(loadStore(version, moduleName, storeName)).toMatchObject(expected);
  });
});

it.each([
  ['settings', 'settingsStore$', { mergesVersions: true, allowsMeteredDownloads: false }],
  ['player', 'playerStore$', { trackNames: { audio: null }, subtitleScalePercent: 100 }],
])('completes %s.%s of version 1.0.0 with the defaults %j', (moduleName, storeName, expected) => {
  expect(loadStore('1.0.0', moduleName, storeName)).toMatchObject(expected);
});

it.each([
  ['settings', 'settingsStore$', { mergesVersions: false, allowsMeteredDownloads: true }],
  ['player', 'playerStore$', { trackNames: { audio: 'Türkçe' }, allowsOtherApps: true }],
  ['browsing', 'hidesWatched$', { movie: false, series: true }],
  ['browsing', 'selectedCategories$', { 'home:series': { name: 'Crime' } }],
  ['browsing', 'selectedOwnListIds$', { home: 'favorites:1' }],
  ['versions', 'versionStore$', { preference: { quality: '4K' } }],
  ['backup', 'backupStore$', { lastSharedAt: new Date('2027-01-07T20:00Z') }],
])('loads %s.%s of version 1.1.0 with its new values %j', (moduleName, storeName, expected) => {
  expect(loadStore('1.1.0', moduleName, storeName)).toMatchObject(expected);
});
