// A zone west of UTC with daylight saving exposes code that confuses local dates with UTC dates.
process.env.TZ = 'America/Los_Angeles';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  'standard-navigation',
  'toggle-switch-react-native',
  'immer',
  'react-redux',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,device}/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFilesAfterEnv: ['<rootDir>/test/helpers/setUpNativeMocks.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{unit,integration}/**/*.test.ts'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
