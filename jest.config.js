// A zone that is far from UTC and changes its clocks, so that a day counted in the wrong way shows.
process.env.TZ = 'America/Los_Angeles';

const ES_MODULES = ['react-redux', '@reduxjs', 'immer'];
const CALLER = { name: 'metro', bundler: 'jest' };

function project(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,scripts,tests}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/build', '<rootDir>/scripts/voice/node_modules'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ),
    moduleNameMapper: {
      // As in metro.config.js.
      '^@react-native-vector-icons/material-design-icons$': '<rootDir>/src/components/common/Icon.tsx',
    },
    transform: {
      '\\.(m4a|png|ttf)$': '<rootDir>/tests/support/assetName.js',
      // As in Metro, React Compiler runs on the app's code and not on its libraries.
      '^(?!.*node_modules).*\\.tsx?$': ['babel-jest', { caller: { ...CALLER, platform, supportsReactCompiler: true } }],
    },
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
