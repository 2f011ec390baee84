import { expect } from '@playwright/test';

import { TEXTS_BY_AREA } from '~/i18n/texts';

import { findTextFaults } from './findTextFaults';

const OUTPUT_DIRECTORY = '.screenshots';
const PORTRAIT_SIZES = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const APPEARANCES = [
  { theme: 'dark', language: 'en' },
  { theme: 'light', language: 'en' },
  { theme: 'dark', language: 'tr' },
  { theme: 'light', language: 'tr' },
];
// Covers the 200 ms fade of an image and the 150 ms delay of a skeleton.
const SETTLE_DELAY_MS = 400;
const TEXTS = Object.values(TEXTS_BY_AREA).flatMap(Object.values);

/**
 * Saves the current screen in both sizes, themes and languages as one image, and checks its text.
 * `prepare` runs for each variant, because a new size or language moves the scroll position.
 */
export async function captureScreen(page, name, { sizes = PORTRAIT_SIZES, prepare } = {}) {
  const images = [];
  for (const size of sizes) {
    for (const appearance of APPEARANCES) {
      await applyVariant(page, size, appearance);
      if (prepare) {
        await prepare(page);
        await page.waitForTimeout(SETTLE_DELAY_MS);
      }
      images.push(await page.screenshot());
      const faults = await page.evaluate(findTextFaults, { texts: TEXTS, ...appearance });
      expect.soft(faults, `${name}, ${size.width} wide, ${appearance.language}`).toEqual([]);
    }
  }
  await applyVariant(page, PORTRAIT_SIZES[0], APPEARANCES[0]);
  await saveContactSheet(page.context().browser(), images, `${OUTPUT_DIRECTORY}/${name}.png`);
}

export async function captureBothOrientations(page, name) {
  const landscapeSizes = PORTRAIT_SIZES.map(({ width, height }) => ({
    width: height,
    height: width,
  }));
  await captureScreen(page, name);
  await captureScreen(page, `${name}-landscape`, { sizes: landscapeSizes });
}

async function applyVariant(page, size, appearance) {
  await page.setViewportSize(size);
  await page.evaluate((settings) => window.preview.settingsStore$.assign(settings), appearance);
  await page.waitForTimeout(SETTLE_DELAY_MS);
}

async function saveContactSheet(browser, images, path) {
  const sheet = await browser.newPage({ viewport: { width: 1720, height: 100 } });
  const elements = images.map(
    (image) => `<img style="margin: 4px" src="data:image/png;base64,${image.toString('base64')}">`
  );
  await sheet.setContent(`<body style="margin: 0; background: gray">${elements.join('')}</body>`);
  await sheet.screenshot({ path, fullPage: true });
  await sheet.close();
}
