const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'context', 'services', 'database', 'domain'];
const AREAS = ['calculator', 'business', 'finance', 'history', 'settings'];
const SHIPPED_DIRECTORIES = [...LAYERS, 'constants', 'types'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
    message: `Imports point one way: ${LAYERS.join(' → ')}.`,
  })),
  { target: ['database', 'domain'], from: ['constants', 'types'] },
  {
    target: 'components/ui',
    from: AREAS.flatMap((area) => [`components/${area}`, `hooks/${area}`, `domain/${area}`]),
    message: 'A UI primitive must not depend on an area.',
  },
  {
    target: [...SHIPPED_DIRECTORIES, 'index.tsx'],
    from: ['dev', 'test', 'e2e', 'benchmarks'],
    message: 'Shipped code must not import development code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      curly: ['error', 'multi-line'],
      'max-params': ['error', 3],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SHIPPED_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { property: 'groupBy', message: 'Hermes does not implement groupBy.' },
        { property: 'toLocaleString', message: 'Intl output varies by OS on Hermes.' },
      ],
      'no-restricted-globals': ['error', 'Intl', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-syntax': [
        'error',
        { selector: "Literal[value='web']", message: 'Browser code belongs in dev/.' },
        {
          selector: "Property[key.name='flexBasis']",
          message: 'Use width: Fabric keeps the first flexBasis of a view when the style changes.',
        },
      ],
    },
  },
  {
    files: ['domain/**', 'database/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }],
    },
  },
  {
    // getComponent needs a synchronous require to load a screen on its first visit.
    files: ['app/navigation/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
