import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// A layer may import the layers after it, never those before it.
const MOBILE_LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks', 'context'],
  ['drive'],
  ['services'],
  ['platform'],
  ['helpers', 'config', 'theme'],
];
const SERVER_LAYERS = [['routes'], ['services'], ['db']];
const REACT_FREE_DIRECTORIES = ['drive', 'services', 'helpers'];
const TEST_FILES = ['**/__tests__/**', 'packages/*/test/**', 'e2e/**'];

const NO_DEV_TOOLING = {
  regex: '^(\\.\\./)+(dev|e2e|bench|test)/',
  message: 'Shipped code must not import dev/, e2e/, bench/ or test/.',
};
const NO_DEVICE_LIBRARIES = {
  regex:
    '^(@notifee/|@react-native-(community|async-storage|clipboard)/|react-native-(maps|tts|permissions|background-timer)$)|/platform/native',
  message: 'Only platform/native/ may import device libraries.',
};
const NO_REACT = {
  regex: '^react(-native)?$',
  message: 'This layer runs outside React.',
};
const NO_RUNTIME_DEPENDENCIES = {
  regex: '^(node:|react|@highbeam/)',
  message: 'packages/shared must run on both the server and the phone.',
};

function restrictImports(files, patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NO_DEV_TOOLING, ...patterns] },
      ],
    },
  };
}

function forbidUpwardImports(layers, directory) {
  const layerIndex = layers.findIndex(layer => layer.includes(directory));
  return layers
    .slice(0, layerIndex)
    .flat()
    .map(upperDirectory => ({
      regex: `^(\\.\\./)+${upperDirectory}(/|$)`,
      message: `${directory}/ must not import ${upperDirectory}/.`,
    }));
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.cache/', 'packages/mobile/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      // Metro resolves image assets through require().
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.png$'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.tsx', 'packages/mobile/src/hooks/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['packages/mobile/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['packages/{mobile,shared}/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        {
          property: 'toSorted',
          message: 'Hermes lacks toSorted; sort a copy.',
        },
      ],
    },
  },
  restrictImports('packages/**', []),
  restrictImports('packages/shared/src/**', [NO_RUNTIME_DEPENDENCIES]),
  SERVER_LAYERS.flat().map(directory =>
    restrictImports(
      `packages/server/src/${directory}/**`,
      forbidUpwardImports(SERVER_LAYERS, directory)
    )
  ),
  MOBILE_LAYERS.flat().map(directory =>
    restrictImports(`packages/mobile/src/${directory}/**`, [
      ...forbidUpwardImports(MOBILE_LAYERS, directory),
      ...(REACT_FREE_DIRECTORIES.includes(directory) ? [NO_REACT] : []),
      NO_DEVICE_LIBRARIES,
    ])
  ),
  restrictImports(
    'packages/mobile/src/platform/native/**',
    forbidUpwardImports(MOBILE_LAYERS, 'platform')
  )
);
