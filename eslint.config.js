const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'queries',
  'context',
  'offline',
  'services',
  'styles',
  'utils',
];
const ROLES = ['auth', 'owner', 'crew', 'support'];
const toPath = (directory) => `./mobile/src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPath(layer),
    from: LAYERS.slice(0, index + 1).map(toPath),
  })),
  ...[...ROLES, 'shared'].map((role) => ({
    target: toPath(`screens/${role}`),
    from: ROLES.filter((other) => other !== role).map((other) => toPath(`screens/${other}`)),
  })),
  { target: [...LAYERS.map(toPath), './mobile/App.js'], from: toPath('device') },
  { target: ['./mobile/src', './mobile/App.js', './mobile/index.js'], from: './mobile/dev' },
];

module.exports = defineConfig([
  { ignores: ['backend', '**/dist', '**/.expo', 'mobile/src/services/generated', '.data'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['mobile/tests/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
