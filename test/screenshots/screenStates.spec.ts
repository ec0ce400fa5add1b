import { expect, type Page, test } from '@playwright/test';

import { collectConsoleErrors } from '../e2e/pageActions';
import { SCREEN_STATES } from './screenStates';
import { runStep } from './steps';

/** Covers the fake weather source's latency and the longest animation. */
const SETTLE_TIME_MS = 1000;

async function emulateSafeArea(page: Page) {
  const hasNotch = page.viewportSize().height > 700;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20 },
  });
}

for (const [name, [scenario, ...steps]] of Object.entries(SCREEN_STATES)) {
  test(`${name} renders without an unexpected console error`, async ({ page }, { project }) => {
    const consoleErrors = collectConsoleErrors(page);
    await emulateSafeArea(page);
    await page.clock.install({ time: '2027-06-15T07:28:00+01:00' });
    await page.goto(`/?scenario=${scenario}`);
    await page.getByRole('heading').first().waitFor();

    for (const step of steps) await runStep(page, step);
    await page.waitForTimeout(SETTLE_TIME_MS);
    await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });

    expect(consoleErrors.filter((error) => !error.includes('Simulated'))).toEqual([]);
  });
}
