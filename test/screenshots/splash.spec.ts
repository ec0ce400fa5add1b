import { readFileSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { expo } from '../../app.json';

// The system draws the real splash screen. This lays out the same image and colour from app.json.
test('launch-splash shows the configured image', async ({ colorScheme, page }, { project }) => {
  const [, splash] = expo.plugins.find((plugin) => plugin[0] === 'expo-splash-screen');
  const { image, backgroundColor } = colorScheme === 'dark' ? splash.dark : splash;

  await page.setContent(`
    <body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
      <img width="${splash.imageWidth}" src="data:image/png;base64,${readFileSync(image, 'base64')}">
    </body>`);
  await page.screenshot({ path: `screenshots/${project.name}/launch-splash.png` });

  await expect(page.locator('img')).toHaveJSProperty('naturalWidth', 512);
});
