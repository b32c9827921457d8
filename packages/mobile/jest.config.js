const ES_MODULE_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@rapideditor',
  'flatbush',
  'flatqueue',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  testMatch: ['**/__tests__/**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: {
    '\\.(m?js|tsx?)$': [
      'babel-jest',
      { configFile: require.resolve('./babel.config.js') },
    ],
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
