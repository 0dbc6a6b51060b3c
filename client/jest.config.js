const esmPackages = ['arktype', '@ark', 'arkregex', '@legendapp', '@formatjs', 'uqr', 'qr'].join('|');

// renderRouter fakes timers for its first render. StatusBar would keep a fake immediate from it and later hand that to
// Node's clearImmediate, which then loses count: no immediate runs again, and the event loop spins.
const realTimers = [
  ...['Immediate', 'Timeout', 'Interval'].flatMap((timer) => [`set${timer}`, `clear${timer}`]),
  ...['requestAnimationFrame', 'cancelAnimationFrame', 'nextTick', 'queueMicrotask', 'performance', 'Date'],
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/phone-tests', '<rootDir>/src'],
    testMatch: ['<rootDir>/phone-tests/**/*.test.tsx'],
    testEnvironment: '<rootDir>/phone-tests/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/phone-tests/support/phone.ts'],
    fakeTimers: { doNotFake: realTimers },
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
