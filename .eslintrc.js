// A layer may import only the layers listed before it.
const SERVER_LAYERS = [
  'common',
  'config',
  'database',
  'jobs',
  'mail',
  'profiles',
  'revisions',
  'http',
  'auth',
  'plans',
  'follows',
  'media',
  'catalog',
  'prices',
  'search',
  'card-prices',
  'recognition',
  'valuation',
  'scans',
  'vault',
  'alerts',
  'insights',
  'imports',
  'social',
  'market-load',
  'account',
  'health',
  'operator',
].map(layer => `./server/src/${layer}`);

const APP_LAYERS = [
  'types',
  'theme',
  'domain',
  'services',
  'i18n',
  'store',
  'hooks',
  'components',
  'screens',
  'navigation',
].map(layer => `./src/${layer}`);

const createLayerZones = layers =>
  layers
    .slice(0, -1)
    .map((target, index) => ({ target, from: layers.slice(index + 1) }));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  settings: { 'import/ignore': ['node_modules'] },
  ignorePatterns: ['server/dist/', '*.generated.ts', '!.eslintrc.js'],
  rules: {
    curly: 'error',
    'no-void': ['error', { allowAsStatement: true }],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'Decorator[expression.callee.name="Controller"]',
        message: 'Use @ApiController, which runs each write in a transaction.',
      },
    ],
    'no-restricted-imports': [
      'error',
      {
        name: 'date-fns',
        message: 'Import date-fns/<function>: the index loads 300 modules.',
      },
    ],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...createLayerZones(SERVER_LAYERS),
          ...createLayerZones(APP_LAYERS),
          { target: [...APP_LAYERS, './App.tsx'], from: './src/native' },
          {
            target: ['./src', './server/src', './App.tsx', './index.js'],
            from: ['./dev', './bench', './e2e'],
          },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: ['__tests__/**', 'e2e/**', 'server/test/**'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['App.tsx', 'index.js', 'src/**', 'server/src/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['server/**', 'dev/**', 'bench/**', 'e2e/**'],
      env: { node: true },
      rules: { 'no-bitwise': 'off' },
    },
  ],
};
