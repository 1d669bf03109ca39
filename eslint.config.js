const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A folder may import only from those after it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'theme'];

// A service may import only from those before it.
const SERVICES = [
  'numbers',
  'calendar',
  'pad',
  'tasks',
  'skills',
  'records',
  'levels',
  'coaching',
  'tricks',
  'streak',
  'learner',
  'focus',
  'progress',
  'round',
  'planning',
  'history',
  'overviews',
  'device',
  'storage',
  'billing',
];

const layerZones = LAYERS.flatMap((layer, depth) =>
  LAYERS.slice(0, depth).map((above) => ({
    target: `./src/${layer}`,
    from: `./src/${above}`,
    except: layer === 'screens' ? ['./routes.ts'] : [],
    message: `Imports point down: ${LAYERS.join(', ')}.`,
  }))
);

const serviceZones = SERVICES.map((service, place) => ({
  target: `./src/services/${service}`,
  from: './src/services',
  except: SERVICES.slice(0, place + 1).map((earlier) => `./${earlier}`),
  message: `A service imports only those before it: ${SERVICES.join(', ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['**/dist', 'build', 'ios', 'android', '**/.expo', 'test-results'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...serviceZones] }],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  { files: ['src/__tests__/**'], languageOptions: { globals: globals.jest } },
]);
