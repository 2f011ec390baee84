import { expect } from '@playwright/test';

import { clickButton, fillField, PROVIDER_URL, selectOption } from './fixtures';
import { DEMO_ACCOUNT, RESELLER_ACCOUNT } from '../dev/provider/accounts';
import { getPlaylistUrl } from '../dev/provider/urls';

export async function openEditor(page) {
  await page.goto('/');
  await clickButton(page, 'Add playlist');
}

export async function submitM3uForm(page, account, name = 'Home') {
  await selectOption(page, 'M3U link');
  await fillField(page, 'Name', name);
  await fillField(page, 'M3U URL', getPlaylistUrl(PROVIDER_URL, account));
  await clickButton(page, 'Save');
}

export async function submitApiForm(page, { username, password }, name = 'Home') {
  await fillField(page, 'Name', name);
  await fillField(page, 'Server URL', PROVIDER_URL);
  await fillField(page, 'Username', username);
  await fillField(page, 'Password', password);
  await clickButton(page, 'Save');
}

export function waitForHome(page) {
  return expect(page.getByRole('heading', { name: 'Live' })).toBeVisible({ timeout: 120_000 });
}

/** Waits for the first import of a playlist with several countries, and then for Home. */
export async function keepAllCountries(page) {
  await page.getByRole('button', { name: /^Keep all/ }).click({ timeout: 180_000 });
  await waitForHome(page);
}

export function waitForMoviesAndSeries(page) {
  const listPendingPlaylists = () =>
    page.evaluate(async () => {
      const { sql } = window.preview.services;
      const connection = await sql.openConnection({ directory: 'user', name: 'user.db' });
      return connection
        .executeSql('SELECT id FROM playlists WHERE has_channels_only')
        .finally(connection.close);
    });
  return expect(async () => expect(await listPendingPlaylists()).toEqual([])).toPass({
    timeout: 120_000,
  });
}

/** Adds the M3U link of `account` on a fresh install, and waits for Home. */
export async function addM3uPlaylist(page, account = DEMO_ACCOUNT) {
  await openEditor(page);
  await submitM3uForm(page, account);
  await waitForHome(page);
}

export async function addApiPlaylist(page, account = DEMO_ACCOUNT) {
  await openEditor(page);
  await submitApiForm(page, account);
  await waitForHome(page);
  await waitForMoviesAndSeries(page);
}

/** Resolves when Home opens, before the movies and series have arrived. */
export async function addResellerChannels(page, account = RESELLER_ACCOUNT) {
  await openEditor(page);
  await submitApiForm(page, account);
  await keepAllCountries(page);
}

/** Keeps every country. The default account starts with the demo's items, in several versions each. */
export async function addResellerPlaylist(page, account = RESELLER_ACCOUNT) {
  await addResellerChannels(page, account);
  await waitForMoviesAndSeries(page);
}
