import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8093;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };

export default defineConfig({
  fullyParallel: true,
  // The first page load waits for Metro to build the bundle.
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'light', testDir: 'test/screenshots' },
    { name: 'dark', testDir: 'test/screenshots', use: { colorScheme: 'dark' } },
    { name: 'small', testDir: 'test/screenshots', use: { viewport: SMALL_PHONE_VIEWPORT } },
  ],
  webServer: {
    // In development mode, React DOM logs an error for an attribute that react-native-svg sets.
    command: `npm run dev -- --no-dev --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
