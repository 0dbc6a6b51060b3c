const esmPackages = ['arktype', '@ark', 'arkregex', '@legendapp', '@formatjs', 'uqr', 'qr'].join('|');

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/phone-tests', '<rootDir>/src'],
    // Android leaves out the whole-app tests until the hang that the README lists is mended.
    testMatch: [`<rootDir>/phone-tests/${platform === 'android' ? 'device' : '**'}/*.test.tsx`],
    testEnvironment: '<rootDir>/phone-tests/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/phone-tests/support/phone.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${esmPackages}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/phone-tests/support/startDemo.js',
  globalTeardown: '<rootDir>/phone-tests/support/stopDemo.js',
  maxWorkers: 2,
  // The app keeps timers for as long as it runs, and a phone never unloads it.
  forceExit: true,
  // The first test of a file also compiles the app.
  testTimeout: 180_000,
};
