const ESM_PACKAGES =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@flyerhq';

function createProject(platform, options) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    testEnvironment: '<rootDir>/tests/support/jestEnvironment.js',
    transformIgnorePatterns: [
      `/node_modules/(?!(${ESM_PACKAGES}))`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.js'],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/dev/dist'],
    ...options,
  };
}

module.exports = { createProject };
