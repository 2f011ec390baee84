import { captureScreen } from './captureScreen';
import { openTab, waitForText } from './previewActions';
import { addResellerPlaylist } from '../addPlaylist';
import { checkChannels, startDrag } from '../favoriteActions';
import { clickButton, fillField, test } from '../fixtures';

test("the viewer's channel lists", async ({ page }) => {
  await addResellerPlaylist(page);
  await clickButton(page, 'Recent');
  await captureScreen(page, 'lists/recent-empty');
  await clickButton(page, 'Favorites');
  await checkChannels(page, 7);
  await captureScreen(page, 'lists/add-channels');
  await clickButton(page, 'Add 7 channels');
  await captureScreen(page, 'lists/live');

  await openTab(page, 'Favorites');
  await clickButton(page, 'New list');
  await fillField(page, 'List name', 'Hafta sonu maçları ve spor haberleri');
  await captureScreen(page, 'lists/new-list');
  await clickButton(page, 'Save');
  await captureScreen(page, 'lists/empty-list');
  await checkChannels(page, 3);
  await clickButton(page, 'Add 3 channels');
  await clickButton(page, 'Edit');
  await captureScreen(page, 'lists/edit-named-list');

  await clickButton(page, 'All favorites');
  await startDrag(page, /3 of 7$/, 56);
  await captureScreen(page, 'lists/drag', { sizes: [page.viewportSize()] });
  await page.mouse.up();
  await clickButton(page, 'Done');
  await captureScreen(page, 'lists/undo', {
    async prepare() {
      await page
        .getByRole('button', { name: /^Remove |^Favorilerden çıkar/ })
        .first()
        .click();
      await waitForText(page, /^(Undo|Geri al)$/);
    },
  });
});
