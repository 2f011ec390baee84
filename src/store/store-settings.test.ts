const mockStoredValues = new Map();
let mockLanguageCodes;

jest.mock('expo-localization', () => ({
  getLocales: () => mockLanguageCodes.map((languageCode) => ({ languageCode })),
}));
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({
    getString: (key) => mockStoredValues.get(key),
    set: (key, value) => mockStoredValues.set(key, value),
  }),
}));

/** Evaluates the store's module again, as a launch does. */
function launchStore(languageCodes) {
  mockLanguageCodes = languageCodes;
  jest.resetModules();
  return jest.requireActual('./store-settings').settingsStore$;
}

function launchSelectedCategories() {
  jest.resetModules();
  return jest.requireActual('./store-browsing').selectedCategories$;
}

beforeEach(() => mockStoredValues.clear());

it.each([
  [['tr', 'en'], 'tr'],
  [['en', 'tr'], 'en'],
  [['de', 'tr'], 'tr'],
  [['de'], 'en'],
])('on a first launch with device languages %j, selects %s', (languageCodes, expected) => {
  expect(launchStore(languageCodes).language.peek()).toBe(expected);
});

it('has the stored settings before any asynchronous step of the next launch', async () => {
  const changes = {
    theme: 'light',
    palette: 5,
    language: 'en',
    engine: 'alt',
    parentalEnabled: true,
  };
  launchStore(['tr']).assign(changes);
  // Legend State writes after the current task.
  await new Promise((resolve) => setTimeout(resolve));

  expect(launchStore(['tr']).peek()).toMatchObject(changes);
});

it.each([
  ['the selected category', { id: 'live:2', name: 'Kids', baseKey: 'live:kids|', code: null }],
  ['a return to All', null],
])('keeps %s for the next launch', async (_title, selection) => {
  const previousSelection = { id: 'live:1', name: 'TR | Spor', baseKey: 'live:spor|', code: 'TR' };
  for (const value of [previousSelection, selection]) {
    launchSelectedCategories().assign({ 'home:live': value });
    await new Promise((resolve) => setTimeout(resolve));
  }

  expect(launchSelectedCategories().peek()).toEqual({ 'home:live': selection });
});

it("does not keep a deleted playlist's selected category", async () => {
  const selection = { id: 'live:1', name: 'Spor', baseKey: 'live:spor|', code: null };
  launchSelectedCategories().assign({ 'home:live': selection, 'summer:live': selection });
  await new Promise((resolve) => setTimeout(resolve));

  jest.requireActual('./store-browsing').deleteSelectedCategories('home');
  await new Promise((resolve) => setTimeout(resolve));

  expect(Object.keys(launchSelectedCategories().peek())).toEqual(['summer:live']);
});
