/** Published as ES modules only, so Jest has to transform them. */
const MODULES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'nanoid',
  'pretty-bytes',
  'p-limit',
  'yocto-queue',
  'react-error-boundary',
];

const project = (platform) => {
  const { watchPlugins, ...preset } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/tests'],
    testMatch: ['<rootDir>/tests/phone/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/tests/phone/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          presets: ['expo/internal/babel-preset'],
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${MODULES.join('|')})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^(expo-(?:clipboard|network)|react-native-(?:view-shot|webview))$':
        '<rootDir>/tests/phone/doubles/$1',
      '^(expo-(?:image-picker|image-manipulator|media-library|sharing|video-thumbnails)|react-native-compressor|react-native-share)$':
        '<rootDir>/tests/phone/doubles/$1',
    },
    setupFiles: [...preset.setupFiles, '@shopify/react-native-skia/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/phone/setup.ts'],
  };
};

module.exports = {
  projects: ['ios', 'android'].map(project),
  maxWorkers: 2,
  testTimeout: 180_000,
};
