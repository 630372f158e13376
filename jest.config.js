// These packages publish ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  'd3-[^/]+',
  'immer',
  'internmap',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

function createPhoneProject(platform) {
  return {
    ...transformOptions,
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/phone/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.js'],
  };
}

module.exports = {
  testTimeout: 240_000,
  projects: [
    {
      ...transformOptions,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
      testMatch: ['<rootDir>/test/logic/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    { displayName: 'release', testMatch: ['<rootDir>/test/release/**/*.test.js'] },
  ],
};
