const TESTS = ['**/__tests__/**', '**/testing/**', 'e2e/**'];

const zone = (target, from, message) => ({target, from, message});
const ONE_WAY =
  'Imports run one way: components -> store -> rules and services -> contract.';
const ABOVE_STORE = ['./app/components', './app/navigation', './app/providers'];

/** Each may import only those after it. */
const SERVER_LAYERS = [
  'startServer.ts',
  'services.ts',
  'account',
  'backups',
  'photos',
  'auth',
  'database',
  'settings',
].map(name => `./server/${name}`);
const SERVER_ZONES = SERVER_LAYERS.slice(1).map((layer, index) =>
  zone(
    layer,
    SERVER_LAYERS.slice(0, index + 1),
    'Imports run one way: account -> backups -> photos -> auth -> database.',
  ),
);

// Jest and browsers have these, so only a phone would show the crash.
const notInHermes = target => ({...target, message: 'Hermes lacks this.'});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  parserOptions: {ecmaVersion: 2022},
  ignorePatterns: ['dist/', 'android/', 'ios/'],
  settings: {
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js', '.json']}},
  },
  rules: {'no-void': ['error', {allowAsStatement: true}]},
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TESTS,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              zone('./contract', ['./app', './server'], ONE_WAY),
              zone('./app', './server', 'They meet only in contract/.'),
              zone('./server', './app', 'They meet only in contract/.'),
              zone('./app/store', ABOVE_STORE, ONE_WAY),
              zone('./app/services', ['./app/store', ...ABOVE_STORE], ONE_WAY),
              zone(
                './app/rules',
                ['./app/services', './app/store', ...ABOVE_STORE],
                ONE_WAY,
              ),
              ...SERVER_ZONES,
              zone(
                SERVER_LAYERS.slice(2),
                './server/identification',
                'Identification builds on photos, never the reverse.',
              ),
              zone(
                './server/recogniser',
                './server/catalogue',
                'The recogniser knows nothing of profiles.',
              ),
              zone(
                './server/catalogue',
                ['./server/recogniser', './server/photos'],
                'The catalogue knows nothing of photos.',
              ),
            ],
          },
        ],
      },
    },
    {
      files: ['app/**', 'contract/**', 'App.tsx'],
      excludedFiles: TESTS,
      rules: {
        'no-console': 'error',
        'no-restricted-imports': [
          'error',
          {
            name: 'date-fns',
            message: "Import 'date-fns/name': Metro bundles all of the root.",
          },
        ],
        'no-restricted-properties': [
          'error',
          ...[
            {object: 'Intl', property: 'RelativeTimeFormat'},
            {object: 'Intl', property: 'ListFormat'},
            {object: 'Intl', property: 'DisplayNames'},
            {object: 'Object', property: 'groupBy'},
            {object: 'Map', property: 'groupBy'},
            {object: 'crypto', property: 'randomUUID'},
            {property: 'toSorted'},
          ].map(notInHermes),
        ],
      },
    },
    {
      files: ['*.mjs'],
      parserOptions: {sourceType: 'module'},
    },
    {
      files: ['*.web.ts', '*.web.tsx', 'e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**'],
      env: {node: true},
    },
    {files: TESTS, env: {jest: true}},
  ],
};
