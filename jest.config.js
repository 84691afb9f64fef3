const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that resolve to ES modules under the `react-native` export condition. */
const ES_MODULE_PACKAGES = ['firebase', '@firebase', 'lucide-react-native', '@shopify/flash-list'];

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, babelOptions] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/native'],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/nativeModuleMocks.ts',
    ],
    transform: {
      '\\.m?[jt]sx?$': [transformer, { ...babelOptions, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 180_000,
  projects: ['android', 'ios'].map(createProject),
};
