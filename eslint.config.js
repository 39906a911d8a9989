const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['providers'],
  ['session', 'realtime'],
  ['api', 'storage'],
  ['utils'],
  ['constants'],
].map((names) => names.map((name) => `./src/${name}`));

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: LAYERS.flat(), from: './src/device', message: 'Use useServices().' },
  { target: ['./src', './index.js'], from: './dev', message: 'A release must build without dev/.' },
];

// NativeWind classes that work in a browser but misbehave on a phone or in a right-to-left layout.
const BANNED_CLASS_PATTERN = [
  '(rtl|ltr|first|last|dark):[a-z]',
  'text-(start|end)',
  '(space|divide)-[xy]',
  'truncate( |$)',
  'rounded-(s|e|ss|se|es|ee)(-| |$)',
  'font-(bold|semibold|medium)',
  '-?([mp][lr]|left|right)-[0-9]',
].join('|');

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'coverage/', 'src/api/schema.d.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSortPlugin },
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/imports': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>; the root adds 1 MB.' },
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmationSheet.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=/(^| )(${BANNED_CLASS_PATTERN})/]`,
          message: 'This class misbehaves on a phone or in a right-to-left layout.',
        },
        { selector: 'Literal[value="web"]', message: 'Browser code belongs in dev/browser.' },
      ],
      'react/jsx-no-literals': 'error',
    },
  },
  {
    files: ['test/**'],
    extends: [jestPlugin.configs['flat/recommended']],
  },
  {
    files: ['**/*.config.js', 'config/**', 'scripts/**', 'e2e/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
]);
