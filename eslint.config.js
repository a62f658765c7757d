const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const APP_FILES = ['src/**', 'App.js', 'index.js'];
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const MISSING_HERMES_GLOBALS = ['FinalizationRegistry', 'Iterator'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));

const ITERATOR_HELPER_SYNTAX = {
  selector:
    'MemberExpression[object.arguments.length=0][object.callee.property.name=/^(keys|values|entries)$/]' +
    '[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

const DB_IMPORT_SYNTAX = {
  selector: 'ImportDeclaration[source.value=/\\.db$/]',
  message: 'Metro resolves ".db" as an asset. Import the module as ".db.js".',
};

const THEME_LITERAL_SYNTAX = [
  {
    selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
    message: 'Use a colour from src/theme.',
  },
  {
    selector: 'Property[key.name=/^font(Size|Family)$/][value.type="Literal"]',
    message: 'Use a text style from src/theme.',
  },
];

// A layer may import only from the layers after it.
const LAYERS = ['screens', 'hooks', 'services', 'database', 'schemas', 'helpers', 'constants'];

const IMPORT_ZONES = [
  { target: ['./src', './App.js', './index.js'], from: ['./dev', './tests', './bench'] },
  { target: './src/components', from: ['./src/screens', './src/services', './src/database'] },
  { target: './src/screens', from: ['./src/services', './src/database'] },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'ios', 'android']),
  expoConfig,
  {
    rules: {
      curly: ['error', 'multi-line'],
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
      'react/prop-types': 'error',
      'react/no-unused-prop-types': 'error',
    },
  },
  {
    files: [...APP_FILES, 'dev/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES,
        { object: 'process', property: 'env', message: 'Pass services in from the entry point.' },
      ],
      'no-restricted-globals': [
        'error',
        ...MISSING_HERMES_GLOBALS,
        { name: '__DEV__', message: 'Pass services in from the entry point.' },
      ],
      'no-restricted-syntax': [
        'error',
        ITERATOR_HELPER_SYNTAX,
        DB_IMPORT_SYNTAX,
        ...THEME_LITERAL_SYNTAX,
      ],
    },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ITERATOR_HELPER_SYNTAX] },
  },
  {
    files: ['src/{helpers,schemas,constants,reducers}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)', message: 'This layer holds pure functions.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js', '{plugins,scripts,tests,bench}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: ['tests/**'],
    ignores: ['tests/e2e/**'],
  },
]);
