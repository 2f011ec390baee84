import { captureScreen } from './captureScreen';
import { navigateTo, waitForText } from './previewActions';
import { addM3uPlaylist, addResellerChannels } from '../addPlaylist';
import { clickButton, fillField, test } from '../fixtures';

/** Headless Chromium denies notifications. */
function setPermission(page, permission) {
  return page.evaluate((value) => {
    window.preview.services.notifications.getPermission = async () => value;
  }, permission);
}

const clickFirstButton = (page, name) => page.getByRole('button', { name }).first().click();

test("On TV in a reseller's library", async ({ page }) => {
  await addResellerChannels(page);
  await navigateTo(page, '/search?query=Poyrazspor');
  // The guide is imported after the movies and series.
  await page.getByRole('heading', { name: 'Later' }).waitFor({ timeout: 120_000 });
  // Each language searches again.
  const prepare = () => waitForText(page, /^(Follow|Takip et:) “/);
  await captureScreen(page, 'reminders/search', { prepare });
  await clickButton(page, /^On TV · /);
  await captureScreen(page, 'reminders/on-tv', { prepare });
});

test('reminders of a followed name', async ({ page }) => {
  await addM3uPlaylist(page);
  await setPermission(page, 'granted');
  await navigateTo(page, '/reminders');
  await waitForText(page, 'No reminders yet');
  await captureScreen(page, 'reminders/empty');

  await clickButton(page, 'Follow a name');
  await fillField(page, 'Team, series or programme', 'Coast League');
  await captureScreen(page, 'reminders/follow-name');
  await clickButton(page, 'Follow');
  await waitForText(page, /\d upcoming/);
  await captureScreen(page, 'reminders/list');

  await clickFirstButton(page, /^Coast League Final/);
  await clickButton(page, 'Remove reminder');
  await waitForText(page, 'Remind me');
  await captureScreen(page, 'reminders/programme');

  await setPermission(page, 'requestable');
  await clickButton(page, 'Remind me');
  await waitForText(page, 'Notifications are off');
  await clickButton(page, 'Close');
  await captureScreen(page, 'reminders/denied');
});
