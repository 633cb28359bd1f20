const eslintJs = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

const JEST_FILES = ['**/*.test.js', 'test/**/*.js'];

/** A module imports only from its own path and from later layers. */
const LAYERS = [
  ['benchmarks', 'scripts'],
  ['test'],
  ['dev'],
  ['index.js'],
  ['App.js'],
  ['src/navigation', 'src/store'],
  ['src/features'],
  ['src/forms'],
  ['src/connection'],
  ['src/services'],
  ['src/api', 'src/components'],
  ['src/hooks'],
  ['src/theme', 'src/utils', 'src/sharedActions.js'],
  ['functions'],
];

/** The entries of each directory, top first. An entry imports only from later ones. */
const IMPORT_ORDER = {
  'src/features': [
    // Screens that compose several features.
    'groupList',
    'schedule',
    'groupHome',
    'sessionDetail',
    'settings',
    'account',
    // Features that each own one subject.
    'polls',
    'rounds',
    'onMyWay',
    'rsvps',
    'messages',
    'notifications',
    'links',
    'sessions',
    'venues',
    'calendar',
    'emailInvites',
    'invites',
    'members',
    'moderation',
    'groups',
    'terms',
    'profile',
    'auth',
  ],
  'functions/src': [
    'createFunctions.js',
    'web',
    'migrations',
    'timers',
    'outbox',
    'notifications',
    'calendar',
    'account',
    'messages',
    'emailInvites',
    'auth',
    'invites',
    'groups',
    'members',
    'venues',
    'polls',
    'rounds',
    'sessions',
    'rsvps',
    'access',
    'terms',
    'email',
    'links',
    'templates',
    'callables',
    'push',
    'database',
    'utils',
  ],
};

/** Returns zones that forbid each path of `layers` to import from its own layer or an earlier one. */
function createZones(layers, listName) {
  return layers.flatMap((layer, layerIndex) =>
    layer.map(target => ({
      target,
      from: layers
        .slice(0, layerIndex + 1)
        .flat()
        .filter(source => source !== target),
      message: `Imports follow the order of ${listName} in eslint.config.js.`,
    })),
  );
}

const orderZones = Object.entries(IMPORT_ORDER).flatMap(([directory, names]) =>
  createZones(
    names.map(name => [`${directory}/${name}`]),
    'IMPORT_ORDER',
  ),
);

/** No zone covers an entry that IMPORT_ORDER lacks, so each of its files is an error. */
const unlistedEntryConfigs = Object.entries(IMPORT_ORDER).map(([directory, names]) => ({
  files: [`${directory}/**/*.js`],
  ignores: names.flatMap(name => [`${directory}/${name}`, `${directory}/${name}/**`]),
  rules: {
    'no-restricted-syntax': [
      'error',
      { selector: 'Program', message: `Add this entry of ${directory} to IMPORT_ORDER in eslint.config.js.` },
    ],
  },
}));

const serverZone = {
  target: ['App.js', 'index.js', 'src', 'functions/domain'],
  from: ['functions/src', 'functions/index.js'],
  message: 'Only functions/domain is shared with the app.',
};

const DATE_FNS_INDEX = { name: 'date-fns', message: 'Import by subpath: Metro does not tree-shake.' };
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'coverage/',
      'test-results/',
      'vendor/',
      'dev/functions/watchedSource/',
    ],
  },
  ...reactNativeConfig,
  eslintJs.configs.recommended,
  {
    plugins: { import: importPlugin },
    settings: {
      'import/internal-regex': '^@courtfolk/',
      'import/ignore': ['node_modules'],
      'import/extensions': ['.js', '.mjs'],
    },
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'no-var': 'error',
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling', 'index'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // The resolver does not read package `exports`, so only relative paths are checked.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...createZones(LAYERS, 'LAYERS'), ...orderZones, serverZone] },
      ],
    },
  },
  {
    files: ['functions/src/**/*.js'],
    ignores: ['**/*.test.js', 'functions/src/database/{collections,queries}.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^collection(Group)?$/], CallExpression[callee.object.name="firestore"][callee.property.name="doc"]',
          message: 'Use getCollection, so that the collection is listed for deletion.',
        },
        {
          selector:
            'CallExpression[callee.property.name="orderBy"], CallExpression[callee.property.name="where"][arguments.1.value!=/^(==|in)$/]',
          message: 'Put a range filter or an order in database/queries.js, whose indexes are tested.',
        },
      ],
    },
  },
  ...unlistedEntryConfigs,
  {
    files: ['App.js', 'index.js', 'src/**/*.js', 'functions/domain/**/*.js', 'dev/phone/**/*.js'],
    ignores: ['**/*.test.js'],
    languageOptions: { globals: { TextEncoder: 'readonly' } },
    rules: {
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-globals': [
        'error',
        ...['structuredClone', 'crypto', 'TextDecoder'].map(name => ({ name, message: HERMES_MESSAGE })),
        ...['window', 'document'].map(name => ({ name, message: 'A phone has no DOM.' })),
        { name: 'URL', message: "React Native's URL misparses custom schemes." },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'],
          message: HERMES_MESSAGE,
        },
      ],
      'no-restricted-imports': [
        'error',
        DATE_FNS_INDEX,
        { name: '@date-fns/tz', message: 'Hermes needs polyfills for it. Convert time zones on the server.' },
        { name: '@courtfolk/functions', message: serverZone.message },
      ],
    },
  },
  {
    files: [
      '*.config.js',
      '**/*.mjs',
      'functions/index.js',
      'functions/src/**',
      'dev/functions/**',
      ...JEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.mjs'],
    languageOptions: { parserOptions: { ecmaVersion: 'latest' } },
  },
  {
    // Playwright serializes some callbacks and runs them in the page.
    files: ['dev/preview/**', 'test/e2e/**', 'test/support/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: JEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: {
      ...jestPlugin.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] }],
    },
  },
];
