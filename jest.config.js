/** Packages that ship only ES modules, JSX or Flow, and so need Babel. */
const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify',
  '@gorhom',
  '@reduxjs',
  'react-redux',
  'immer',
  'marked',
  'modern-tar',
  'standard-navigation',
];

const common = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiled.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const onDevice = (platform) => ({
  ...common,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.device.test.ts?(x)'],
  testEnvironment: '<rootDir>/dev/testing/device-environment.js',
  resolver: '<rootDir>/dev/testing/device-resolver.js',
  setupFilesAfterEnv: ['<rootDir>/dev/testing/seed.js', '<rootDir>/dev/testing/device-setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.device.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/seed.js'],
    },
    onDevice('ios'),
    onDevice('android'),
  ],
};
