import { expect } from '@playwright/test';

import { clickButton, expectVideoToAdvance } from '../fixtures';

export const PIN = '2580';
// Covers the time until a new screen has mounted its skeleton.
const NAVIGATION_DELAY_MS = 500;

export function navigateTo(page, href) {
  return page.evaluate((destination) => window.preview.router.navigate(destination), href);
}

export function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

export function waitForText(page, text) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

export async function waitForContent(page) {
  await page.waitForTimeout(NAVIGATION_DELAY_MS);
  await expect(page.getByLabel('Loading', { exact: true }).filter({ visible: true })).toHaveCount(
    0
  );
}

/** Until an API playlist's guide is imported, its short EPG lists no past programme. */
export function waitForImportedGuide(page) {
  return page
    .getByRole('button', { name: /Available to replay$/ })
    .first()
    .waitFor({ timeout: 120_000 });
}

export async function scrollToEnd(page) {
  const { width, height } = page.viewportSize();
  await page.mouse.move(width * 0.75, height * 0.7);
  await page.mouse.wheel(0, 5000);
}

export async function enterPin(page, pin = PIN) {
  for (const digit of pin) await clickButton(page, digit);
  await expect(page.getByLabel('4 of 4 digits entered')).toBeHidden();
}

/** Changes only `navigator.onLine` and its events, because the preview's storage is reached over HTTP. */
export function setConnected(page, isConnected) {
  return page.evaluate((value) => {
    Object.defineProperty(navigator, 'onLine', { value, configurable: true });
    window.dispatchEvent(new Event(value ? 'online' : 'offline'));
  }, isConnected);
}

/** Until the page is closed, each SQL statement that matches `pattern` goes to `handleRoute`. */
function interceptSql(page, pattern, handleRoute) {
  return page.route('**/sql/execute', (route) =>
    pattern.test(route.request().postDataJSON().sql) ? handleRoute(route) : route.fallback()
  );
}

export function stallSql(page, pattern) {
  return interceptSql(page, pattern, () => {});
}

export function failSql(page, pattern) {
  return interceptSql(page, pattern, (route) => route.abort());
}

/** Paused controls do not hide. */
export async function pauseVideo(page, positionSec) {
  await expectVideoToAdvance(page);
  await page.locator('video').evaluate((video) => video.pause());
  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  if (positionSec === undefined) return;
  await page.locator('video').evaluate((video, time) => (video.currentTime = time), positionSec);
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', /^0:0\d /);
}

export async function leavePlayer(page) {
  await clickButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Picture-in-picture' })).toBeHidden();
}

/** Plays the first channel, movie and episode, and adds each to Favorites. */
export async function addFavoritesAndHistory(page, { channel, movie, series }) {
  await clickButton(page, channel);
  await pauseVideo(page);
  await clickButton(page, 'Add to Favorites');
  await leavePlayer(page);
  await clickButton(page, 'Stop playback');

  for (const [tabName, title] of Object.entries({ Movies: movie, Series: series })) {
    await openTab(page, tabName);
    await clickButton(page, title);
    await clickButton(page, 'Add to Favorites');
    await clickButton(page, /^Play/);
    await pauseVideo(page, 45);
    await leavePlayer(page);
    await clickButton(page, 'Back');
  }
}
