import { expect } from '@playwright/test';

import { clickButton } from './fixtures';

export async function checkChannels(page, channelCount) {
  await clickButton(page, 'Add channels');
  for (let index = 0; index < channelCount; index++)
    await page.getByRole('checkbox').nth(index).click();
}

/** Holds the handle of the row that has `label`, and moves it down by `distance`. */
export async function startDrag(page, label, distance) {
  const row = page.getByLabel(label).filter({ visible: true });
  // Waits until the modal above the row has closed.
  await row.hover();
  const { y, height } = await row.boundingBox();
  const handleX = page.viewportSize().width - 42;
  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  // The row grows when the drag has started. An earlier movement would cancel it.
  await expect.poll(async () => (await row.boundingBox()).height).toBeGreaterThan(height);
  await page.mouse.move(handleX, y + height / 2 + distance, { steps: 20 });
}
