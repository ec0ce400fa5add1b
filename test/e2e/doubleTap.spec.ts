import { expect, test } from '@playwright/test';

import { getControl } from './pageActions';

test('the second tap on a care action does not reach the pen that moves under it', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/?scenario=needs-attention');
  await getControl(page, /^Needs attention/).tap();
  const button = getControl(page, 'Wrote with it today');
  await button.tap({ trial: true });
  const { x, y } = await button.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
  await page.touchscreen.tap(x + 100, y + 20);
  await getControl(page, 'Undo').waitFor({ state: 'attached' });

  await page.touchscreen.tap(x + 100, y + 20);
  await page.clock.runFor(1000);

  await expect(page.getByText('Inked 16 days ago. Time for a clean.')).toBeVisible();
});
