const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1' };
const babelTransform = ['babel-jest', { presets: ['babel-preset-expo'] }];

/** Packages that publish only ES modules or Flow, which Babel must transform. */
const ESM_PACKAGES = ['fast-check', 'pure-rand', 'immer', 'react-redux', 'expo', '@expo'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@shopify/flash-list',
  'lucide-react-native',
  'standard-navigation',
];

const ignoreAllExcept = (packages) => `/node_modules/(?!(${packages.join('|')}))`;

const sharedOptions = {
  moduleNameMapper,
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/artifacts/'],
};

const nodeOptions = {
  ...sharedOptions,
  testEnvironment: 'node',
  transform: { '\\.m?[jt]sx?$': babelTransform },
  transformIgnorePatterns: [ignoreAllExcept(ESM_PACKAGES)],
};

const createUiProject = (platform) => ({
  ...sharedOptions,
  displayName: `ui-${platform}`,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{src,dev}/**/__tests__/**/*.test.tsx'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/src/testing/setupUi.ts'],
  transform: { '\\.mjs$': babelTransform },
  transformIgnorePatterns: [
    ignoreAllExcept([...ESM_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  // The first test of a screen suite also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    {
      ...nodeOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,dev,scripts,plugins,bench}/**/*.test.ts'],
    },
    createUiProject('ios'),
    createUiProject('android'),
    {
      ...nodeOptions,
      displayName: 'desktop',
      testMatch: ['<rootDir>/desktop/**/__tests__/**/*.test.{ts,tsx}'],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/src/testing/cssModuleStub.js',
        ...moduleNameMapper,
      },
    },
  ],
};
