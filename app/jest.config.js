/** These packages publish ES modules, JSX or TypeScript. */
const UNTRANSPILED_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@sayem314',
  'd3-array',
  'internmap',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['src', 'phone', 'test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/nativeModules.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  // On a cold cache, every worker would transform all of React Native for itself.
  maxWorkers: 1,
  testTimeout: 360_000,
};
