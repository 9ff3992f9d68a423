const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** Each layer may import only from those after it. */
const layers = ['app', 'components', 'hooks', 'store', 'services', 'lib'];
const product = [
  'index.ts',
  'start-app.tsx',
  'routes.ts',
  ...[...layers, 'constants', 'i18n'].map((folder) => `${folder}/**`),
];
const tests = ['**/*.test.*'];

const noDev = { group: ['**/dev/**'], message: 'Only tests and benchmarks import from dev/.' };
const noParent = { group: ['../*'], message: 'Import from other folders through @/.' };
const noPlatform = {
  group: ['react', 'react-*', 'expo', 'expo-*', '@shopify/*', '@reduxjs/*'],
  message: 'lib/ is pure TypeScript.',
};

const oneWayImports = (layer, index) => ({
  files: [`${layer}/**`],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths: [{ name: 'date-fns', message: 'Import each function by path.' }],
        patterns: [
          noDev,
          noParent,
          ...layers.slice(0, index).map((above) => ({
            group: [`@/${above}/*`],
            message: `Imports run one way: ${layers.join(' → ')}.`,
          })),
          ...(layer === 'lib' ? [noPlatform] : []),
        ],
      },
    ],
  },
});

const notInHermes = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes lacks it.' }));

const bannedSyntax = [
  { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the v flag.' },
  { selector: 'Identifier[name="__DEV__"]', message: 'The entry point hands stand-ins in.' },
];
const colourLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours live in constants/theme.ts.',
};

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.*/', 'android', 'ios', 'services/database/migrations'] },
  expo,
  {
    // tsc and the bundler already resolve every import, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'export', 'no-unresolved', 'no-named-as-default']
        .concat('no-named-as-default-member')
        .map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: [...tests, '**/*.spec.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: product,
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [noDev] }],
      'no-restricted-properties': ['error', ...notInHermes],
      'no-restricted-syntax': ['error', ...bannedSyntax, colourLiteral],
    },
  },
  { files: ['dev/index.ts', ...tests], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['constants/theme.ts'], rules: { 'no-restricted-syntax': ['error', ...bannedSyntax] } },
  ...layers.map(oneWayImports),
  {
    files: ['lib/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...notInHermes,
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
        { object: 'Math', property: 'random', message: 'Pass randomness in.' },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['label', 'title', 'placeholder', 'hint', 'aria-label'] },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
]);
