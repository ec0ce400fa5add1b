import { expect, type Page, test } from '@playwright/test';

import { collectConsoleErrors, getControl, getField } from './pageActions';

const SCORED_CARD = /Lamy Safari with Pilot Iroshizuku Kon-peki scores \d+/;

/** Types only into the field that already has the focus, so that no tap goes uncounted. */
async function typeIntoFocusedField(page: Page, fieldName: string, text: string) {
  await expect(getField(page, fieldName)).toBeFocused();
  await page.keyboard.type(text);
}

async function completeFirstRun(page: Page) {
  await page.goto('/');
  await getControl(page, 'Allow').tap();
  await getControl(page, 'Add your first combo').tap();
  await typeIntoFocusedField(page, 'Pen', 'safari');
  await getControl(page, 'Suggestion: Lamy Safari').tap();
  await typeIntoFocusedField(page, 'Ink', 'konpeki');
  await getControl(page, 'Suggestion: Pilot Iroshizuku Kon-peki').tap();
  await getControl(page, 'Save').tap();
  await expect(getControl(page, SCORED_CARD)).toBeVisible();
}

test('the first run reaches care tips without a console error', async ({ page }) => {
  const consoleErrors = collectConsoleErrors(page);
  await completeFirstRun(page);

  await getControl(page, SCORED_CARD).tap();

  await expect(page.getByText('Left open, this nib will dry out quickly.')).toBeVisible();
  expect(consoleErrors).toEqual([]);
});

test('the first score takes 5 taps, or 6 with the system’s location prompt', async ({ page }) => {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => tapCount++);
  await page.addInitScript(() =>
    document.addEventListener('touchstart', () => window.recordTap(), true),
  );

  await completeFirstRun(page);

  expect(tapCount).toBe(5);
});

test('the first run sends no request to another host', async ({ page }) => {
  const hostnames = new Set<string>();
  page.on('request', (request) => hostnames.add(new URL(request.url()).hostname));

  await completeFirstRun(page);

  expect([...hostnames]).toEqual(['localhost']);
});

test('a combo survives a reload', async ({ page }) => {
  await completeFirstRun(page);

  await page.reload();

  await expect(getControl(page, SCORED_CARD)).toBeVisible();
});

test('a purchase survives a reload', async ({ page }) => {
  await completeFirstRun(page);
  await getControl(page, 'Statistics, Needs Pro').tap();
  await getControl(page, 'Buy Pro for £4.99').tap();
  await page.getByText('Welcome to Inkvane Pro.').waitFor();

  await page.reload();

  await expect(page.getByText('Use today')).toBeVisible();
});
