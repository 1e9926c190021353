// A zone that is far from UTC and changes its clocks, so that a day counted in the wrong way shows.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULES = ['react-redux', '@reduxjs', 'immer', 'qoa-format', '@thi.ng'];
const CALLER = { name: 'metro', bundler: 'jest' };
const ASSETS = { '\\.(m4a|qoa|png|ttf)$': '<rootDir>/tests/support/assetName.js' };
/** These load React Native, and run once for each phone. Every other test runs once, in Node. */
const PHONE_TESTS = ['**/*.test.tsx', '**/feedback/*.test.ts', '**/backup*.test.ts'];

const shared = {
  roots: ['app', 'assets', 'scripts', 'src', 'tests'].map((folder) => `<rootDir>/${folder}`),
  modulePathIgnorePatterns: ['<rootDir>/scripts/voice/node_modules'],
};

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['**/*.test.ts', ...PHONE_TESTS.map((glob) => `!${glob}`)],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupNode.ts'],
  transformIgnorePatterns: ['/node_modules/(?!(qoa-format|@thi.ng)/)'],
  transform: { ...ASSETS, '\\.[jt]s$': ['babel-jest', { caller: { ...CALLER, platform: 'web', isServer: true } }] },
};

function phone(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TESTS,
    setupFilesAfterEnv: [...node.setupFilesAfterEnv, '<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    moduleNameMapper: {
      // As in metro.config.js.
      '^@react-native-vector-icons/material-design-icons$': '<rootDir>/src/components/common/Icon.tsx',
    },
    transform: {
      ...ASSETS,
      // As in Metro, React Compiler runs on the app's code and not on its libraries.
      '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller: { ...CALLER, platform, supportsReactCompiler: true } }],
    },
  };
}

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  maxWorkers: '100%',
  // Jest gives a worker half a second to exit, which one with a gigabyte of old tests misses on a busy machine.
  workerIdleMemoryLimit: '400MB',
  testTimeout: 120_000,
};
