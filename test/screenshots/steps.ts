import type { Page } from '@playwright/test';

import { getControl, getField } from '../e2e/pageActions';

/** A string or pattern taps the control of that name. */
export type Step = string | RegExp | ((page: Page) => Promise<unknown>);

export async function runStep(page: Page, step: Step) {
  if (typeof step === 'function') await step(page);
  else await getControl(page, step).tap();
}

export function fillField(name: string, text: string): Step {
  return (page) => getField(page, name).fill(text);
}

export function scrollToText(text: string): Step {
  return (page) =>
    page
      .getByText(text, { exact: true })
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

export function waitForText(text: string | RegExp): Step {
  return (page) => page.getByText(text).last().waitFor();
}

/** Stops the page's timers, so that a transient state stays on screen. */
export async function pauseClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
}
