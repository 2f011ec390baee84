import { expect } from '@playwright/test';
import memoize from 'lodash/memoize';

import { TEXTS_BY_AREA } from '~/i18n/texts';

import { findTextFaults } from './findTextFaults';

const OUTPUT_DIRECTORY = '.screenshots';
const PORTRAIT_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
export const LANDSCAPE_SIZES = PORTRAIT_SIZES.map(({ width, height }) => ({
  width: height,
  height: width,
}));
const THEMES = ['dark', 'light'];
const LANGUAGES = ['en', 'tr'];
export const [DEFAULT_VARIANT] = listVariants(PORTRAIT_SIZES);
// Covers the screen's queries, the 150 ms delay of a skeleton and the 200 ms fade of an image.
const LOAD_DELAY_MS = 400;
// Covers the frames in which a list measures and positions its rows.
const LAYOUT_DELAY_MS = 150;
// Playwright transfers one string much faster than an array of objects.
const TEXTS_JSON = JSON.stringify(Object.values(TEXTS_BY_AREA).flatMap(Object.values));

/**
 * Saves the current screen in each size and language, with alternating themes, as one image, and
 * checks its text. `prepare` runs for each variant, because a variant moves the scroll position.
 */
export async function captureScreen(
  page,
  name,
  { sizes = PORTRAIT_SIZES, languages, prepare } = {}
) {
  await page.waitForTimeout(LOAD_DELAY_MS - LAYOUT_DELAY_MS);
  const images = [];
  for (const variant of listVariants(sizes, languages)) {
    await applyVariant(page, variant);
    if (prepare) {
      await prepare(page);
      await page.waitForTimeout(LOAD_DELAY_MS);
    }
    await expectNoTextFaults(page, name, variant);
    images.push(await page.screenshot({ type: 'jpeg', quality: 95 }));
  }
  await Promise.all([
    applyVariant(page, DEFAULT_VARIANT),
    saveContactSheet(page.context().browser(), images, `${OUTPUT_DIRECTORY}/${name}.png`),
  ]);
}

export async function captureBothOrientations(page, name) {
  await captureScreen(page, name);
  await captureScreen(page, `${name}-landscape`, { sizes: LANDSCAPE_SIZES });
}

function listVariants(sizes, languages = LANGUAGES) {
  return sizes.flatMap((size, sizeIndex) =>
    languages.map((language, languageIndex) => ({
      size,
      insets: getInsets(size),
      language,
      theme: THEMES[(sizeIndex + languageIndex) % THEMES.length],
    }))
  );
}

/** An aspect ratio above 2 gets the insets of an iPhone 14; any other gets only a status bar. */
function getInsets({ width, height }) {
  if (height > 2 * width) return { top: 47, right: 0, bottom: 34, left: 0 };
  if (width > 2 * height) return { top: 0, right: 47, bottom: 21, left: 47 };
  return { top: height > width ? 20 : 0, right: 0, bottom: 0, left: 0 };
}

export async function applyVariant(page, variant) {
  await page.setViewportSize(variant.size);
  await page.evaluate(({ insets, theme, language }) => {
    window.preview.safeAreaInsets$.set(insets);
    window.preview.settingsStore$.assign({ theme, language });
  }, variant);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

/** Retries, because a view that fades out after a rotation is briefly outside the screen. */
function expectNoTextFaults(page, name, variant) {
  return expect
    .configure({ soft: true, timeout: 1500 })
    .poll(
      () => page.evaluate(findTextFaults, { textsJson: TEXTS_JSON, ...variant }),
      `${name}, ${variant.size.width} wide, ${variant.language}`
    )
    .toEqual([]);
}

const openSheetPage = memoize((browser) =>
  browser.newPage({ viewport: { width: 1720, height: 100 } })
);

async function saveContactSheet(browser, images, path) {
  const sheet = await openSheetPage(browser);
  const elements = images.map(
    (image) => `<img style="margin: 4px" src="data:image/jpeg;base64,${image.toString('base64')}">`
  );
  await sheet.setContent(`<body style="margin: 0; background: gray">${elements.join('')}</body>`);
  await sheet.screenshot({ path, fullPage: true });
}
