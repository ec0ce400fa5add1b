import { expect, type Locator, test } from '@playwright/test';

import { getControl, getField } from './pageActions';

async function getBottomY(locator: Locator) {
  const { y, height } = await locator.boundingBox();
  return y + height;
}

test('Today shows two whole cards with both the banner and "Needs attention"', async ({ page }) => {
  const safeAreaHeight = 47 + 34;
  await page.setViewportSize({ width: 390, height: 844 - safeAreaHeight });

  await page.goto('/?scenario=crowded');

  const secondCardBottomY = await getBottomY(page.getByRole('checkbox').nth(1));
  const addButtonBox = await getControl(page, 'Add combo').boundingBox();
  expect(secondCardBottomY).toBeLessThan(addButtonBox.y);
});

test('ink suggestions scroll into the space above a keyboard', async ({ page }) => {
  const keyboardHeight = 260;
  // A browser sends no keyboard events. At this width, the footer is the one shown with a keyboard.
  await page.setViewportSize({ width: 320, height: 647 - keyboardHeight });
  await page.goto('/?scenario=dry');
  await getControl(page, 'Add combo').tap();

  await getField(page, 'Ink').fill('diamine');

  await expect(page.getByRole('button', { name: /^Suggestion/ }).nth(3)).toBeInViewport({
    ratio: 1,
  });
});
