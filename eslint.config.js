const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

// Top layer first. A directory may import only from the rows below its own.
const LAYERS = [
  ['device'],
  ['app'],
  ['screens'],
  ['widgets'],
  ['features/state'],
  ['features/reminders', 'features/export'],
  ['features/schedule', 'features/trends', 'features/storage', 'features/entry', 'features/log'],
  ['features/records'],
  ['features/translations'],
  ['shared'],
];

const layerZones = LAYERS.flatMap((layer, layerIndex) =>
  layer.map(directory => ({
    target: `./src/${directory}`,
    from: LAYERS.slice(0, layerIndex + 1)
      .flat()
      .filter(other => other !== directory)
      .map(other => `./src/${other}`)
      .concat('./dev', './test', './bench', './scripts'),
    message: 'Imports run only downward; see docs/architecture.md.',
  })),
);

const NATIVE_ONLY_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-modal-datetime-picker',
  'react-native-restart',
  'react-native-share',
  'react-native-view-shot',
].map(name => ({ name, message: 'Only src/device may import a native-only package.' }));

const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import icons singly: the barrel adds 2.3 MB of bytecode.',
};

const NETWORK_MESSAGE = 'Daynotch has no network code.';
const HERMES_MESSAGE = 'This passes on Node and fails on Hermes.';

module.exports = [
  { ignores: ['android', 'ios', 'build', 'vendor'] },
  ...reactNativeConfig,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/extensions': ['.js', '.ts', '.tsx'],
      'import/ignore': ['node_modules'],
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx', '.json'] } },
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'].map(name => ({
          name,
          message: NETWORK_MESSAGE,
        })),
        ...['structuredClone', 'TextDecoder', 'window', 'document'].map(name => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-imports': ['error', { paths: [...NATIVE_ONLY_PACKAGES, ICON_BARREL] }],
      'no-restricted-properties': [
        'error',
        ...['fetch', 'downloadFile', 'uploadFiles', 'openURL'].map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...[
          'toSorted',
          'groupBy',
          'formatToParts',
          'RelativeTimeFormat',
          'ListFormat',
          'Segmenter',
        ].map(property => ({ property, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'CallExpression[callee.property.name="tz"]', message: HERMES_MESSAGE },
        {
          selector: 'ImportSpecifier[imported.name=/^(downloadFile|uploadFiles|SvgUri)$/]',
          message: NETWORK_MESSAGE,
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in src/shared/theme/palette.ts.',
        },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  { files: ['src/device/**'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['src/shared/theme/palette.ts'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['{test,bench}/**/*.js'],
    languageOptions: {
      globals: Object.fromEntries(
        [
          'Buffer',
          'afterEach',
          'atob',
          'beforeEach',
          'btoa',
          'expect',
          'getComputedStyle',
          'performance',
          'jest',
          'setTimeZone',
        ].map(name => [name, 'readonly']),
      ),
    },
  },
];
